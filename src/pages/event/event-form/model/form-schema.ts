import { z } from 'zod';

import { requestSchemas, type EventInput, type Place, type PlanInput } from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { isTimezoneSupported } from '@/shared/lib/dates';
import { parseAmount } from '@/shared/lib/money';
import { convertToInstant } from '@/shared/lib/timezones';

export type EventFields = Omit<EventInput, 'id' | 'status'>;

const MAX_TITLE_LENGTH = requestSchemas.createEventBodyTitleMax;
const MAX_CAPACITY = requestSchemas.createEventBodyCapacityMax;
const requestShape = requestSchemas.CreateEventBody.shape;
const t = i18n.getFixedT(null, 'event');

/** Dates (YYYY-MM-DD) and times (HH:mm) are on the wall clock of `timezone`. */
const valuesSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, t('form.validation.titleRequired'))
    .max(MAX_TITLE_LENGTH, t('form.validation.titleTooLong', { limit: MAX_TITLE_LENGTH })),
  type: requestShape.type,
  origin: z.custom<Place | null>().refine(Boolean, t('form.validation.originRequired')),
  meetup: z.custom<Place | null>(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
  timezone: z.string().refine(isTimezoneSupported, t('form.validation.timezoneUnsupported')),
  capacity: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || requestShape.capacity.safeParse(Number(text)).success,
      t('form.validation.capacity', { limit: MAX_CAPACITY }),
    ),
  currency: z.string(),
  isPaid: z.boolean(),
  price: z.string(),
  plan: z.custom<PlanInput>(),
});
export type EventFormValues = z.infer<typeof valuesSchema>;

function getEndError(values: EventFormValues): string | undefined {
  const isBeforeStart = values.endDate + values.endTime < values.startDate + values.startTime;
  return isBeforeStart ? t('errors.end_before_start') : undefined;
}

function getPriceError({ isPaid, price, currency }: EventFormValues): string | undefined {
  if (!isPaid) return undefined;
  const { amountMinor, error } = parseAmount(price, currency);
  if (amountMinor === 0 || error?.code === 'amount_empty') return t('errors.price_required');
  return error && getErrorMessage(error);
}

function convertToEventFields(values: EventFormValues): EventFields {
  const { startDate, startTime, endDate, endTime, origin, capacity, price, ...fields } = values;
  if (!origin) throw new Error('origin is null, expected validated form values');
  return {
    ...fields,
    origin,
    startAt: convertToInstant(startDate, startTime, fields.timezone),
    endAt: convertToInstant(endDate, endTime, fields.timezone),
    capacity: capacity === '' ? null : Number(capacity),
    priceMinor: fields.isPaid ? (parseAmount(price, fields.currency).amountMinor ?? 0) : 0,
  };
}

/** Validates the form's values, and converts them to the fields of the API. */
export const eventFormSchema = valuesSchema
  .superRefine((values, context) => {
    const messagesByField = { endDate: getEndError(values), price: getPriceError(values) };
    for (const [field, message] of Object.entries(messagesByField)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .transform(convertToEventFields);
