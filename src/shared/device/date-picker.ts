import type { ComponentType } from 'react';

/** Values are `YYYY-MM-DD` in date mode and `HH:mm` in time mode, and carry no time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface DatePickerAdapters {
  /** Shows the system's picker while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
