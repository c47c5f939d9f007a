import {
  getDevice,
  type JpegOptions,
  type MediaPickerOptions,
  type MediaPickerSource,
} from '../device';
import { importLocalFile, type LocalFile } from './local-files';
import { MediaError } from './media-error';

const PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 2560, quality: 0.8 };
const SQUARE_PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 768, quality: 0.9 };

export interface LocalImage extends LocalFile {
  mime: 'image/jpeg';
  width: number;
  height: number;
}

export type PickImageResult =
  | { status: 'picked'; image: LocalImage }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

/** Converts a temporary image of any format that the phone decodes, and deletes the original. */
export async function importImage(
  temporaryUri: string,
  options: JpegOptions = PHOTO_OPTIONS,
): Promise<LocalImage> {
  const { mediaEncoder, localFiles } = getDevice();
  try {
    const { uri, width, height } = await mediaEncoder.encodeJpeg(temporaryUri, options);
    return { ...(await importLocalFile(uri, 'jpg')), mime: 'image/jpeg', width, height };
  } catch (error) {
    throw new MediaError('image_unreadable', error);
  } finally {
    await localFiles.deleteTemporaryFile(temporaryUri);
  }
}

/** Lets the user choose or take one photo. */
export async function pickImage(
  source: MediaPickerSource,
  options: MediaPickerOptions = {},
): Promise<PickImageResult> {
  const { mediaPicker } = getDevice();
  if (source === 'camera' && !(await mediaPicker.requestCameraPermission())) {
    return { status: 'permissionDenied' };
  }

  const [asset] = await mediaPicker.pickAssets(source, options).catch((error: unknown) => {
    throw new MediaError('picker_failed', error);
  });
  if (!asset) return { status: 'cancelled' };

  const jpegOptions = options.isSquare ? SQUARE_PHOTO_OPTIONS : PHOTO_OPTIONS;
  return { status: 'picked', image: await importImage(asset.uri, jpegOptions) };
}
