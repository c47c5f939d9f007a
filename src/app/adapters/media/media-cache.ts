import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { MediaCache } from '@/shared/device';

/** The system evicts files from the cache directory when the phone is short of storage. */
export function ensureCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'media');
  directory.create({ idempotent: true });
  return directory;
}

const moveFile: MediaCache['moveFile'] = async (sourceUri, fileName) => {
  const file = new File(ensureCacheDirectory(), fileName);
  await new File(sourceUri).move(file, { overwrite: true });
  return file.uri;
};

export const mediaCache: MediaCache = {
  moveFile,
  async getFileUri(fileName) {
    const file = new File(ensureCacheDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  async downloadFile(fileName, { uri, headers, signal, onProgress }) {
    // Android writes directly to the destination, and leaves the partial file after a failure.
    const partialFile = new File(ensureCacheDirectory(), `${randomUUID()}.partial`);
    try {
      await File.downloadFileAsync(uri, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return await moveFile(partialFile.uri, fileName);
    } finally {
      if (partialFile.exists) partialFile.delete();
    }
  },
  deleteAllFiles: async () => ensureCacheDirectory().delete(),
};
