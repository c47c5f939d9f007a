import type { DeviceAdapters } from '@/shared/device';

import { nativeCoreAdapters } from './core';
import { nativeDatePickerAdapters } from './date-picker';
import { nativeMediaAdapters } from './media';

export const nativeAdapters: DeviceAdapters = {
  ...nativeCoreAdapters,
  ...nativeDatePickerAdapters,
  ...nativeMediaAdapters,
};
