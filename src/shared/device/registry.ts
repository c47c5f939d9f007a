import type { CoreAdapters } from './core';
import type { DatePickerAdapters } from './date-picker';
import type { MediaAdapters } from './media';

/** Everything that depends on the device. The entry point passes these to `createApp`. */
export type DeviceAdapters = CoreAdapters & DatePickerAdapters & MediaAdapters;

let registeredAdapters: DeviceAdapters | undefined;

export function registerDevice(adapters: DeviceAdapters): void {
  registeredAdapters = adapters;
}

export function getDevice(): DeviceAdapters {
  if (!registeredAdapters) throw new Error('getDevice was called before registerDevice');
  return registeredAdapters;
}
