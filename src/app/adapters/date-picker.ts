import type { DatePickerAdapters } from '@/shared/device';

export const nativeDatePickerAdapters: DatePickerAdapters = {};
