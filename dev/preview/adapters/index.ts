import type { DeviceAdapters } from '@/shared/device';

import { previewCoreAdapters } from './core';
import { previewDatePickerAdapters } from './date-picker';
import { previewMediaAdapters } from './media';

export const previewAdapters: DeviceAdapters = {
  ...previewCoreAdapters,
  ...previewDatePickerAdapters,
  ...previewMediaAdapters,
};
