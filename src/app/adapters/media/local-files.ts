import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFiles } from '@/shared/device';

/** Under the document directory, because the system can empty the cache directory at any time. */
function getUploadDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

function getFile(fileName: string): File {
  return new File(getUploadDirectory(), fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const localFiles: LocalFiles = {
  async importFile(temporaryUri, fileName) {
    getUploadDirectory().create({ idempotent: true });
    const file = getFile(fileName);
    await new File(temporaryUri).move(file);
    return file.size;
  },
  deleteTemporaryFile: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),
  async getFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async listFileNames() {
    const directory = getUploadDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deleteFile: async (fileName) => deleteIfExists(getFile(fileName)),
  uploadFile: (fileName, { url, method, headers, continuesInBackground, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      httpMethod: method,
      headers,
      sessionType: continuesInBackground ? 'background' : 'foreground',
      signal,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    }),
};
