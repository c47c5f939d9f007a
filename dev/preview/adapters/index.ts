import type { DeviceAdapters } from '@/shared/device';

import { previewCallAdapters } from './call';
import { previewCameraAdapters } from './camera';
import { previewCoreAdapters } from './core';
import { previewDatePickerAdapters } from './date-picker';
import { previewLocationAdapters } from './location';
import { previewMapAdapters } from './map';
import { previewMediaAdapters } from './media';
import { previewNotificationAdapters } from './notifications';
import { previewSocialSignInAdapters } from './social-sign-in';
import { previewViewCaptureAdapters } from './view-capture';

export const previewAdapters: DeviceAdapters = {
  ...previewCoreAdapters,
  ...previewDatePickerAdapters,
  ...previewMediaAdapters,
  ...previewMapAdapters,
  ...previewNotificationAdapters,
  ...previewCameraAdapters,
  ...previewLocationAdapters,
  ...previewSocialSignInAdapters,
  ...previewViewCaptureAdapters,
  ...previewCallAdapters,
};
