import type { VideoProperties } from '../api';
import { getDevice, type JpegOptions, type PickedVideo, type TimeRange } from '../device';
import { deleteLocalFile, importLocalFile, type LocalFile } from './local-files';
import { MediaError } from './media-error';

export const MAX_VIDEO_BYTES = 100 * 1024 * 1024;
const FRAME_OPTIONS: JpegOptions = { maxEdgePx: 480, quality: 0.7 };

export interface LocalVideo extends LocalFile {
  video: VideoProperties;
}

async function createLocalVideo(
  uri: string,
  video: PickedVideo,
  range: TimeRange,
): Promise<LocalVideo> {
  const { videoEditor } = getDevice();
  const { base64, width, height } = await videoEditor.extractFrame(
    uri,
    range.startMs,
    FRAME_OPTIONS,
  );
  const properties = {
    width,
    height,
    frameBase64: base64,
    durationMs: range.endMs - range.startMs,
  };
  if (properties.durationMs === video.durationMs) {
    return { ...(await importLocalFile(uri, video.mime)), video: properties };
  }

  const file = await importLocalFile(await videoEditor.trimVideo(uri, range), 'video/mp4');
  return { ...file, video: { ...properties, trimStartMs: range.startMs, trimEndMs: range.endMs } };
}

/** Cuts a temporary video to `range`, and deletes the original. */
export async function importVideo(
  temporaryUri: string,
  video: PickedVideo,
  range: TimeRange,
): Promise<LocalVideo> {
  const file = await createLocalVideo(temporaryUri, video, range).catch((error: unknown) => {
    throw new MediaError('video_unreadable', error);
  });
  if (file.bytes > MAX_VIDEO_BYTES) {
    await deleteLocalFile(file);
    throw new MediaError('video_too_large', `${file.bytes} bytes exceed ${MAX_VIDEO_BYTES}`);
  }
  await getDevice().localFiles.deleteTemporaryFile(temporaryUri);
  return file;
}
