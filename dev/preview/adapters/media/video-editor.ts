import type { VideoEditor } from '@/shared/device';

type CapturableVideo = HTMLVideoElement & { captureStream(): MediaStream };

function waitForEvent<Result extends Event>(target: EventTarget, type: string): Promise<Result> {
  return new Promise((resolve, reject) => {
    target.addEventListener(type, (event) => resolve(event as Result), { once: true });
    target.addEventListener('error', () => reject(new Error(`error event before ${type}`)));
  });
}

export async function loadVideo(uri: string, timeMs = 0): Promise<CapturableVideo> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
  await waitForEvent(video, 'loadeddata');
  video.currentTime = timeMs / 1000;
  await waitForEvent(video, 'seeked');
  return video as HTMLVideoElement as CapturableVideo;
}

export const videoEditor: VideoEditor = {
  async extractFrame(uri, timeMs, { maxEdgePx, quality }) {
    const video = await loadVideo(uri, timeMs);
    const scale = Math.min(1, maxEdgePx / Math.max(video.videoWidth, video.videoHeight));
    const width = Math.round(video.videoWidth * scale);
    const height = Math.round(video.videoHeight * scale);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
    return { base64: canvas.toDataURL('image/jpeg', quality).replace(/^.*,/, ''), width, height };
  },
  /** Records the range while it plays, so it takes as long as the range. */
  async trimVideo(uri, { startMs, endMs }) {
    const video = await loadVideo(uri, startMs);
    const recorder = new MediaRecorder(video.captureStream(), { mimeType: 'video/mp4' });
    const recording = waitForEvent<BlobEvent>(recorder, 'dataavailable');
    recorder.start();
    await video.play();
    while (!video.ended && video.currentTime * 1000 < endMs)
      await waitForEvent(video, 'timeupdate');
    video.pause();
    recorder.stop();
    return URL.createObjectURL((await recording).data);
  },
};
