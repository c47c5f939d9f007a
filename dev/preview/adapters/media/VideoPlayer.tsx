import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { VideoPlayerProps } from '@/shared/device';

import { fetchBlob } from './blob-storage';

/** A video element cannot send a bearer header, so the file is downloaded before it plays. */
export function VideoPlayer({
  ref,
  source,
  isPlaying,
  hasControls,
  onTimeUpdate,
  onEnd,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadSource = useEffectEvent((uri: string) => {
    fetchBlob(uri, source.headers).then((blob) => setObjectUrl(URL.createObjectURL(blob)), onError);
  });

  useEffect(() => loadSource(source.uri), [source.uri]);
  useEffect(() => {
    // A pause or an unmount rejects the promise of a pending `play`.
    if (isPlaying && objectUrl) videoRef.current?.play().catch(() => undefined);
    else videoRef.current?.pause();
  }, [isPlaying, objectUrl]);
  useImperativeHandle(ref, () => ({
    seekTo(timeMs) {
      if (videoRef.current) videoRef.current.currentTime = timeMs / 1000;
    },
  }));

  return (
    <video
      ref={videoRef}
      src={objectUrl}
      controls={hasControls}
      onTimeUpdate={(event) => onTimeUpdate?.(event.currentTarget.currentTime * 1000)}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
