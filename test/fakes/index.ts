import { createFakeCallAdapters } from './call';
import { createFakeCameraAdapters } from './camera';
import { createFakeCoreAdapters } from './core';
import { createFakeDatePickerAdapters } from './date-picker';
import { createFakeLocationAdapters } from './location';
import { createFakeMapAdapters } from './map';
import { createFakeMediaAdapters } from './media';
import { createFakeNotificationAdapters } from './notifications';
import { createFakeSocialSignInAdapters } from './social-sign-in';
import { createFakeViewCaptureAdapters } from './view-capture';

export function createFakeDevice() {
  return {
    ...createFakeCoreAdapters(),
    ...createFakeDatePickerAdapters(),
    ...createFakeMediaAdapters(),
    ...createFakeMapAdapters(),
    ...createFakeNotificationAdapters(),
    ...createFakeCameraAdapters(),
    ...createFakeLocationAdapters(),
    ...createFakeSocialSignInAdapters(),
    ...createFakeViewCaptureAdapters(),
    ...createFakeCallAdapters(),
  };
}
