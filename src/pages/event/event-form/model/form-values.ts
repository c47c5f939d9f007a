import { getLocales } from 'expo-localization';

import type { Event, Place } from '@/shared/api';
import {
  addDays,
  getCalendarDate,
  getDeviceTimezone,
  getToday,
  parseInstant,
} from '@/shared/lib/dates';
import { formatAmountInput } from '@/shared/lib/money';

import type { EventFormValues } from './form-schema';

export function createDefaultValues(homePlace: Place | null): EventFormValues {
  const startDate = addDays(getToday(), 1);
  return {
    title: '',
    type: 'roadTrip',
    origin: homePlace,
    meetup: null,
    startDate,
    startTime: '09:00',
    endDate: startDate,
    endTime: '18:00',
    timezone: getDeviceTimezone(),
    capacity: '',
    currency: getLocales()[0].currencyCode ?? 'EUR',
    isPaid: false,
    price: '',
  };
}

export function convertToFormValues(event: Event): EventFormValues {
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
    capacity: String(event.capacity ?? ''),
    currency,
    isPaid,
    price: isPaid ? formatAmountInput(event.priceMinor, currency) : '',
  };
}
