import type { DatePickerAdapters } from '@/shared/device';

export const previewDatePickerAdapters: DatePickerAdapters = {};
