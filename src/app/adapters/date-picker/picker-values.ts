import type { DatePickerProps } from '@/shared/device';
import { dayjs } from '@/shared/lib/dates';

type Mode = DatePickerProps['mode'];

/** A day without a clock change, so that every wall-clock time exists on it. */
const TIME_REFERENCE_DATE = '2025-01-15';

/** Returns a Date in the phone's zone. A date becomes noon, which no clock change skips. */
export function parsePickerValue(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate();
}

export function formatPickerValue(mode: Mode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function getPickerBounds({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}
