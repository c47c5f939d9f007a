import type { DeviceAdapters } from '@/shared/device';

import { nativeCallAdapters } from './call';
import { nativeCameraAdapters } from './camera';
import { nativeCoreAdapters } from './core';
import { nativeDatePickerAdapters } from './date-picker';
import { nativeLocationAdapters } from './location';
import { nativeMapAdapters } from './map';
import { nativeMediaAdapters } from './media';
import { nativeNotificationAdapters } from './notifications';
import { nativeSocialSignInAdapters } from './social-sign-in';
import { nativeViewCaptureAdapters } from './view-capture';

export const nativeAdapters: DeviceAdapters = {
  ...nativeCoreAdapters,
  ...nativeDatePickerAdapters,
  ...nativeMediaAdapters,
  ...nativeMapAdapters,
  ...nativeNotificationAdapters,
  ...nativeCameraAdapters,
  ...nativeLocationAdapters,
  ...nativeSocialSignInAdapters,
  ...nativeViewCaptureAdapters,
  ...nativeCallAdapters,
};
