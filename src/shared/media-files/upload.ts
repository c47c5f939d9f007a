import { createUpload, type MediaRef, type UploadInput } from '../api';
import type { LocalFile } from './local-files';
import { sendLocalFile } from './send-local-file';
import { trackTransfer } from './transfer-progress';

/**
 * Uploads `file` under the key `input.id`, and reports to `useTransferredBytes`. A repeated call
 * does not send stored content again.
 */
export async function uploadFile(
  file: LocalFile,
  input: Omit<UploadInput, 'mime' | 'bytes'>,
  signal?: AbortSignal,
): Promise<MediaRef> {
  const { mime, bytes } = file;
  const { target, media } = await createUpload({ ...input, mime, bytes }, { signal });
  if (media) return media;
  return trackTransfer(input.id, (onProgress) =>
    sendLocalFile<MediaRef>(file, {
      method: 'PUT',
      path: target,
      signal,
      onProgress,
      continuesInBackground: input.purpose === 'message',
    }),
  );
}
