import {
  getDevice,
  type JpegOptions,
  type MediaPickerOptions,
  type MediaPickerSource,
  type PickedAsset,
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
    const file = await importLocalFile(uri, 'image/jpeg');
    await localFiles.deleteTemporaryFile(temporaryUri);
    return { ...file, mime: 'image/jpeg', width, height };
  } catch (error) {
    throw new MediaError('image_unreadable', error);
  }
}

/** Opens the picker. Resolves to an empty list if the user cancels. */
export async function pickAssets(
  source: MediaPickerSource,
  options: MediaPickerOptions,
): Promise<PickedAsset[] | 'permissionDenied'> {
  const { mediaPicker } = getDevice();
  if (source === 'camera' && !(await mediaPicker.requestCameraPermission())) {
    return 'permissionDenied';
  }
  return mediaPicker.pickAssets(source, options).catch((error: unknown) => {
    throw new MediaError('picker_failed', error);
  });
}

/** Lets the user choose or take one photo. */
export async function pickImage(
  source: MediaPickerSource,
  options: Pick<MediaPickerOptions, 'isSquare'> = {},
): Promise<PickImageResult> {
  const assets = await pickAssets(source, options);
  if (assets === 'permissionDenied') return { status: assets };
  if (!assets[0]) return { status: 'cancelled' };

  const jpegOptions = options.isSquare ? SQUARE_PHOTO_OPTIONS : PHOTO_OPTIONS;
  return { status: 'picked', image: await importImage(assets[0].uri, jpegOptions) };
}
