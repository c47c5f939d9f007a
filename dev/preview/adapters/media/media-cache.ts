import axios from 'axios';

import type { MediaCache } from '@/shared/device';

import { createBlobStorage, fetchBlob } from './blob-storage';

const CACHE_NAME = 'media-cache';

const { getFileUri, writeBlob } = createBlobStorage(CACHE_NAME);

export const mediaCache: MediaCache = {
  getFileUri,
  moveFile: async (sourceUri, fileName) => writeBlob(fileName, await fetchBlob(sourceUri)),
  async downloadFile(fileName, { uri, onProgress, ...request }) {
    const { data } = await axios.get<Blob>(uri, {
      ...request,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    return writeBlob(fileName, data);
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
