import type { CallAdapters } from './call';
import type { CameraAdapters } from './camera';
import type { CoreAdapters } from './core';
import type { DatePickerAdapters } from './date-picker';
import type { LocationAdapters } from './location';
import type { MapAdapters } from './map';
import type { MediaAdapters } from './media';
import type { NotificationAdapters } from './notifications';
import type { SocialSignInAdapters } from './social-sign-in';
import type { ViewCaptureAdapters } from './view-capture';

/** Everything that depends on the device. The entry point passes these to `createApp`. */
export type DeviceAdapters = CoreAdapters &
  DatePickerAdapters &
  MediaAdapters &
  MapAdapters &
  NotificationAdapters &
  CameraAdapters &
  LocationAdapters &
  SocialSignInAdapters &
  ViewCaptureAdapters &
  CallAdapters;

let registeredAdapters: DeviceAdapters | undefined;

export function registerDevice(adapters: DeviceAdapters): void {
  registeredAdapters = adapters;
}

export function getDevice(): DeviceAdapters {
  if (!registeredAdapters) throw new Error('getDevice was called before registerDevice');
  return registeredAdapters;
}
