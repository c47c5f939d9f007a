import sharp, { type ResizeOptions } from 'sharp';

import type { MediaMetadata, MediaPurpose } from '../../db/tables/media.ts';
import { ValidationError } from '../../http/errors.ts';
import { requireContentType } from './content-type.ts';
import { IMAGE_MIME_TYPES } from './rules.ts';

const MAX_PIXEL_COUNT = 100_000_000;
const JPEG_QUALITY = 85;
const AVATAR_SIZE: ResizeOptions = { width: 512, height: 512, fit: 'cover' };
const PHOTO_SIZE: ResizeOptions = {
  width: 4096,
  height: 4096,
  fit: 'inside',
  withoutEnlargement: true,
};

const THUMBNAIL_EDGE_PX = 160;
const THUMBNAIL_QUALITY = 50;
const MAX_THUMBNAIL_BASE64_LENGTH = 8000;

interface ProcessedImage {
  content: Buffer;
  metadata: MediaMetadata;
}

function throwUnreadableImageError(cause: Error): never {
  throw new ValidationError('image_unreadable', `the image cannot be decoded: ${cause.message}`);
}

/** Throws 422 unless the header of `content` is that of a supported image within the pixel limit. */
export async function validateImage(content: Buffer): Promise<void> {
  await requireContentType(content, IMAGE_MIME_TYPES);
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImageError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ValidationError(
      'image_too_large',
      `the image has ${width}x${height} pixels, and the limit is ${MAX_PIXEL_COUNT} in total`,
    );
  }
}

/** Reduces `edgePx` until the thumbnail fits MAX_THUMBNAIL_BASE64_LENGTH. */
export async function createThumbnail(jpeg: Buffer, edgePx: number): Promise<string> {
  const thumbnail = await sharp(jpeg)
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY, mozjpeg: true })
    .toBuffer();
  const thumbBase64 = thumbnail.toString('base64');
  return thumbBase64.length <= MAX_THUMBNAIL_BASE64_LENGTH
    ? thumbBase64
    : createThumbnail(jpeg, Math.round(edgePx * 0.75));
}

/** Re-encodes an image as an upright JPEG. sharp copies no EXIF, XMP or IPTC data to its output. */
export async function processImage(
  content: Buffer,
  purpose: MediaPurpose,
): Promise<ProcessedImage> {
  await validateImage(content);
  // Some phone cameras write JPEGs that decode with warnings, which sharp rejects by default.
  const { data, info } = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(purpose === 'avatar' ? AVATAR_SIZE : PHOTO_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImageError);

  return {
    content: data,
    metadata: {
      mime: 'image/jpeg',
      bytes: info.size,
      width: info.width,
      height: info.height,
      thumbBase64: await createThumbnail(data, THUMBNAIL_EDGE_PX),
    },
  };
}
