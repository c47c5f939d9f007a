import { File } from 'expo-file-system';
import { getFrameAt, trim } from 'react-native-video-trim';

import type { VideoEditor } from '@/shared/device';

import { mediaEncoder } from './media-encoder';

/**
 * At speed 1 the library copies the audio stream, and FFmpeg then keeps the audio from the
 * keyframe before the cut, hidden by an edit list. Any other speed re-encodes the audio.
 */
const AUDIO_REENCODING_SPEED = 1.001;

let lastExtraction: Promise<unknown> = Promise.resolve();

/** The library returns a URI on iOS and a path on Android. */
function convertToUri(outputPath: string): string {
  return outputPath.startsWith('/') ? `file://${outputPath}` : outputPath;
}

const extractFrame: VideoEditor['extractFrame'] = async (uri, timeMs, options) => {
  const { maxEdgePx } = options;
  const { outputPath } = await getFrameAt(uri, {
    time: timeMs,
    maxWidth: maxEdgePx,
    maxHeight: maxEdgePx,
  });
  const extractedFile = new File(convertToUri(outputPath));
  const {
    uri: encodedUri,
    width,
    height,
  } = await mediaEncoder.encodeJpeg(extractedFile.uri, options);
  const encodedFile = new File(encodedUri);
  const base64 = await encodedFile.base64();
  extractedFile.delete();
  encodedFile.delete();
  return { base64, width, height };
};

export const videoEditor: VideoEditor = {
  // The library names its output by the current second, so concurrent calls would share one file.
  extractFrame(...parameters) {
    const extraction = lastExtraction.then(() => extractFrame(...parameters));
    lastExtraction = extraction.catch(() => undefined);
    return extraction;
  },
  async trimVideo(uri, { startMs, endMs }) {
    // Without precise trimming, the output starts at the keyframe before `startMs`.
    const options = {
      startTime: startMs,
      endTime: endMs,
      outputExt: 'mp4',
      enablePreciseTrimming: true,
      speed: AUDIO_REENCODING_SPEED,
    };
    const { outputPath } = await trim(uri, options);
    return convertToUri(outputPath);
  },
};
