import { createUpload, type MediaRef, type UploadInput } from '../api';
import type { LocalImage } from './pick-image';
import { sendLocalFile } from './send-local-file';

type UploadIdentity = Pick<UploadInput, 'id' | 'purpose' | 'eventId'>;

/** Uploads `image` under the key `id`. A repeated call does not send stored content again. */
export async function uploadImage(
  image: LocalImage,
  identity: UploadIdentity,
  signal?: AbortSignal,
): Promise<MediaRef> {
  const input = { ...identity, mime: image.mime, bytes: image.bytes };
  const { target, media } = await createUpload(input, undefined, signal);
  return media ?? sendLocalFile<MediaRef>(image, { method: 'PUT', path: target, signal });
}
