import { randomUUID } from 'expo-crypto';

import {
  getGetMeQueryKey,
  getGetVerificationQueryKey,
  invalidateQueries,
  queryClient,
  submitVerification,
} from '@/shared/api';
import { deleteLocalFile, uploadFile, type LocalImage } from '@/shared/media-files';

interface VerificationDetails {
  legalName: string;
  payoutNote: string;
  document: LocalImage;
}

/** A retry with the same `id` is a replay, so a lost response does not cause a conflict. */
export async function sendVerificationRequest(
  id: string,
  { document, ...fields }: VerificationDetails,
): Promise<void> {
  const { key } = await uploadFile(document, { id: randomUUID(), purpose: 'idDocument' });
  const verification = await submitVerification({ ...fields, id, documentKey: key });
  queryClient.setQueryData(getGetVerificationQueryKey(), verification);
  await Promise.all([deleteLocalFile(document), invalidateQueries(getGetMeQueryKey())]);
}
