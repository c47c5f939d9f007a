import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { TRANSIENT_QUERY_OPTIONS, type MediaRef } from '../api';
import { getDevice } from '../device';
import { registerUserDataCleanup } from '../user-data';
import { buildFileName, isVideoMime } from './file-name';
import type { LocalFile } from './local-files';
import { getMediaSource } from './media-source';
import { trackTransfer } from './transfer-progress';

registerUserDataCleanup(() => getDevice().mediaCache.deleteAllFiles());
// expo-image keeps avatars and receipts in a cache of its own.
registerUserDataCleanup(() =>
  Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]),
);

function findCachedUri({ key, mime }: MediaRef): Promise<string | null> {
  return getDevice().mediaCache.getFileUri(buildFileName(key, mime));
}

/** Makes an uploaded file the cached copy of `media`, so that its sender does not download it. */
export async function moveToCache(file: LocalFile, { key, mime }: MediaRef): Promise<void> {
  const { localFiles, mediaCache } = getDevice();
  const uri = await localFiles.getFileUri(file.fileName);
  if (uri) await mediaCache.moveFile(uri, buildFileName(key, mime));
}

/** Resolves to the URI of the cached file, and downloads it first if it is missing. */
export async function fetchMediaFile(media: MediaRef, signal?: AbortSignal): Promise<string> {
  const cachedUri = await findCachedUri(media);
  if (cachedUri) return cachedUri;

  const fileName = buildFileName(media.key, media.mime);
  return trackTransfer(media.key, (onProgress) =>
    getDevice().mediaCache.downloadFile(fileName, {
      ...getMediaSource(media.key),
      signal,
      onProgress,
    }),
  );
}

/**
 * The URI of the media's local file. A missing photo is downloaded while the component is mounted.
 * A missing video yields null, because the player streams it.
 */
export function useMediaFile(media: MediaRef): UseQueryResult<string | null> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['media-file', media.key],
    queryFn: ({ signal }) =>
      isVideoMime(media.mime) ? findCachedUri(media) : fetchMediaFile(media, signal),
    networkMode: 'offlineFirst',
  });
}
