import { Platform } from 'react-native';

import type { DatePickerAdapters } from '@/shared/device';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

export const nativeDatePickerAdapters: DatePickerAdapters = {
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};
