import { createFakeCoreAdapters } from './core';
import { createFakeDatePickerAdapters } from './date-picker';
import { createFakeMediaAdapters } from './media';

export function createFakeDevice() {
  return {
    ...createFakeCoreAdapters(),
    ...createFakeDatePickerAdapters(),
    ...createFakeMediaAdapters(),
  };
}
