import type { MediaAdapters } from '@/shared/device';

import { localFiles } from './local-files';
import { mediaCache } from './media-cache';
import { mediaEncoder } from './media-encoder';
import { mediaLibrary } from './media-library';
import { mediaPicker } from './media-picker';
import { videoEditor } from './video-editor';
import { VideoPlayer } from './VideoPlayer';

export const previewMediaAdapters: MediaAdapters = {
  mediaPicker,
  mediaEncoder,
  videoEditor,
  VideoPlayer,
  localFiles,
  mediaCache,
  mediaLibrary,
};
