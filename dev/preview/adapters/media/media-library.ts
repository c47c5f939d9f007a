import type { MediaLibrary } from '@/shared/device';

import { downloadUrl } from '../browser-files';

export const mediaLibrary: MediaLibrary = {
  requestPermission: async () => true,
  saveFile: async (uri) => downloadUrl(uri, 'wayfolk'),
};
