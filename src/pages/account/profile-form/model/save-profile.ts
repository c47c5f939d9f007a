import { randomUUID } from 'expo-crypto';

import {
  getGetMeQueryKey,
  queryClient,
  removeAvatar,
  setAvatar,
  updateMe,
  type ProfileInput,
} from '@/shared/api';
import { uploadFile, type LocalImage } from '@/shared/media-files';

export type PhotoChange =
  { kind: 'none' } | { kind: 'remove' } | { kind: 'replace'; image: LocalImage };

async function applyPhotoChange(change: PhotoChange): Promise<void> {
  if (change.kind === 'remove') await removeAvatar();
  if (change.kind === 'replace') {
    const { key } = await uploadFile(change.image, { id: randomUUID(), purpose: 'avatar' });
    await setAvatar({ mediaKey: key });
  }
}

/** The photo goes first, so that a failed upload does not complete a new profile without it. */
export async function saveProfile(input: ProfileInput, photoChange: PhotoChange): Promise<void> {
  await applyPhotoChange(photoChange);
  queryClient.setQueryData(getGetMeQueryKey(), await updateMe(input));
}
