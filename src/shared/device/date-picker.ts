export type DatePickerAdapters = object;
