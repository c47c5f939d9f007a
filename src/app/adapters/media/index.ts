import { createElement } from 'react';

import type {
  MediaAdapters,
  MediaEncoder,
  MediaLibrary,
  MediaPicker,
  VideoEditor,
} from '@/shared/device';

import { localFiles } from './local-files';
import { mediaCache } from './media-cache';

// Each `require` evaluates its library on the first call, which keeps it off the start-up path.
const loadPicker = (): MediaPicker => require('./media-picker').mediaPicker;
const loadEncoder = (): MediaEncoder => require('./media-encoder').mediaEncoder;
const loadVideoEditor = (): VideoEditor => require('./video-editor').videoEditor;
const loadLibrary = (): MediaLibrary => require('./media-library').mediaLibrary;

export const nativeMediaAdapters: MediaAdapters = {
  localFiles,
  mediaCache,
  mediaPicker: {
    requestCameraPermission: () => loadPicker().requestCameraPermission(),
    pickAssets: (...parameters) => loadPicker().pickAssets(...parameters),
  },
  mediaEncoder: { encodeJpeg: (...parameters) => loadEncoder().encodeJpeg(...parameters) },
  videoEditor: {
    extractFrame: (...parameters) => loadVideoEditor().extractFrame(...parameters),
    trimVideo: (...parameters) => loadVideoEditor().trimVideo(...parameters),
  },
  mediaLibrary: {
    requestPermission: () => loadLibrary().requestPermission(),
    saveFile: (uri) => loadLibrary().saveFile(uri),
  },
  VideoPlayer: (props) => createElement(require('./VideoPlayer').VideoPlayer, props),
};
