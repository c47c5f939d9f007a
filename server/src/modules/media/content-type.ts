import { fileTypeFromBuffer } from 'file-type';

import { ValidationError } from '../../http/errors.ts';

/** Detects the MIME type from the leading bytes, and throws 422 unless it is allowed. */
export async function requireContentType(content: Buffer, allowedTypes: string[]): Promise<string> {
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const mime = fileType?.mime ?? 'unknown';
  if (!allowedTypes.includes(mime)) {
    throw new ValidationError(
      'unsupported_media_type',
      `the content has type ${mime}, expected one of ${allowedTypes.join(', ')}`,
    );
  }
  return mime;
}
