import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';
import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A JPEG of 640x480 pixels. The fake picker returns it unless a test mocks another result. */
export const PHOTO_ASSET = { uri: join(__dirname, '../fixtures/photo.jpg') };

export const VIDEO_ASSET = {
  uri: join(__dirname, '../fixtures/video.mp4'),
  video: { mime: 'video/mp4', durationMs: 6000, bytes: 10_000 },
};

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

function createFakeMediaCache() {
  const fileNames = new Set();

  function addFile(fileName) {
    fileNames.add(fileName);
    return `file:///cache/${fileName}`;
  }

  return {
    getFileUri: async (fileName) => (fileNames.has(fileName) ? `file:///cache/${fileName}` : null),
    moveFile: async (_sourceUri, fileName) => addFile(fileName),
    downloadFile: jest.fn(async (fileName, { uri, headers, signal }) => {
      await axios.get(uri, { headers, signal });
      return addFile(fileName);
    }),
    deleteAllFiles: async () => fileNames.clear(),
  };
}

/** A view with the test id `video-player`, which exposes the player's props. */
function FakeVideoPlayer({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ seekTo: () => undefined }));
  return createElement(View, { testID: 'video-player', ...props });
}

export function createFakeMediaAdapters() {
  return {
    mediaPicker: {
      requestCameraPermission: jest.fn(async () => true),
      pickAssets: jest.fn(async () => [PHOTO_ASSET]),
    },
    mediaEncoder: { encodeJpeg: jest.fn(async (uri) => ({ uri, width: 640, height: 480 })) },
    videoEditor: {
      extractFrame: async () => ({
        base64: readFileSync(PHOTO_ASSET.uri, 'base64'),
        width: 640,
        height: 480,
      }),
      trimVideo: jest.fn(async (uri) => uri),
    },
    VideoPlayer: FakeVideoPlayer,
    localFiles: createFakeLocalFiles(),
    mediaCache: createFakeMediaCache(),
    mediaLibrary: {
      requestPermission: jest.fn(async () => true),
      saveFile: jest.fn(async () => undefined),
    },
  };
}
