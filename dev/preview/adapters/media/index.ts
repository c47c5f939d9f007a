import type { MediaAdapters } from '@/shared/device';

import { localFiles } from './local-files';
import { mediaEncoder } from './media-encoder';
import { mediaPicker } from './media-picker';

export const previewMediaAdapters: MediaAdapters = { mediaPicker, mediaEncoder, localFiles };
