export type * from './core';
export type * from './date-picker';
export type * from './media';
export { getDevice, registerDevice, type DeviceAdapters } from './registry';
