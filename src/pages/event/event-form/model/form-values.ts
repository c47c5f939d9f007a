import { getLocales } from 'expo-localization';

import type { Event, Place, PlanInput } from '@/shared/api';
import {
  addDays,
  getCalendarDate,
  getDeviceTimezone,
  getToday,
  parseInstant,
} from '@/shared/lib/dates';
import { formatAmountInput } from '@/shared/lib/money';
import type { RootStackParamList } from '@/shared/navigation';

import type { EventFormValues } from './form-schema';

export type EditableEvent = Event & { plan: PlanInput };
export type EventDraft = NonNullable<RootStackParamList['EventForm']>['draft'];

export function createDefaultValues(
  homePlace: Place | null,
  draft: EventDraft = {},
): EventFormValues {
  const startDate = draft.startDate ?? addDays(getToday(), 1);
  return {
    title: draft.title ?? '',
    type: draft.type ?? 'roadTrip',
    origin: draft.origin ?? homePlace,
    meetup: draft.meetup ?? null,
    startDate,
    startTime: draft.startTime ?? '09:00',
    endDate: draft.endDate ?? startDate,
    endTime: draft.endTime ?? '18:00',
    timezone: draft.timezone ?? getDeviceTimezone(),
    plan: draft.plan ?? { days: [], agenda: [] },
    capacity: String(draft.capacity ?? ''),
    currency: getLocales()[0].currencyCode ?? 'EUR',
    isPaid: false,
    price: '',
  };
}

export function convertToFormValues(event: EditableEvent): EventFormValues {
  const { title, type, origin, meetup, startAt, endAt, timezone, currency, isPaid } = event;
  return {
    title,
    type,
    origin,
    meetup,
    startDate: getCalendarDate(startAt, timezone),
    startTime: parseInstant(startAt, timezone).format('HH:mm'),
    endDate: getCalendarDate(endAt, timezone),
    endTime: parseInstant(endAt, timezone).format('HH:mm'),
    timezone,
    plan: event.plan,
    capacity: String(event.capacity ?? ''),
    currency,
    isPaid,
    price: isPaid ? formatAmountInput(event.priceMinor, currency) : '',
  };
}
