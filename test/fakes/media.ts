import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';

/** A JPEG of 640x480 pixels. The fake picker returns it unless a test mocks another result. */
export const PHOTO_ASSET = { uri: join(__dirname, '../fixtures/photo.jpg') };

/** Holds the files in memory, and sends real requests. A temporary URI is a path on this machine. */
function createFakeLocalFiles() {
  const contentsByFileName = new Map();
  return {
    async importFile(temporaryUri, fileName) {
      const content = readFileSync(temporaryUri);
      contentsByFileName.set(fileName, content);
      return content.length;
    },
    deleteTemporaryFile: jest.fn(async () => undefined),
    getFileUri: async (fileName) =>
      contentsByFileName.has(fileName) ? `file:///uploads/${fileName}` : null,
    listFileNames: async () => [...contentsByFileName.keys()],
    deleteFile: async (fileName) => void contentsByFileName.delete(fileName),
    uploadFile: jest.fn(async (fileName, { onProgress, ...request }) => {
      const content = contentsByFileName.get(fileName);
      const { status, data } = await axios.request({
        ...request,
        data: content,
        responseType: 'text',
        validateStatus: null,
      });
      onProgress?.(content.length);
      return { status, body: data };
    }),
  };
}

export function createFakeMediaAdapters() {
  return {
    mediaPicker: {
      requestCameraPermission: jest.fn(async () => true),
      pickAssets: jest.fn(async () => [PHOTO_ASSET]),
    },
    mediaEncoder: { encodeJpeg: jest.fn(async (uri) => ({ uri, width: 640, height: 480 })) },
    localFiles: createFakeLocalFiles(),
  };
}
