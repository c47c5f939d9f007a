import currencyCodes from 'currency-codes';
import { z } from 'zod';

export const MAX_AMOUNT_MINOR = 10 ** 12;

const CURRENCY_CODES = new Set(currencyCodes.codes());
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 1900 and 2999';

function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** Lower-cased, so that an id compares equal to the one that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a response. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** An instant in a request. It is normalised to UTC, so that instants compare as strings. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine((value) => SUPPORTED_YEAR_PATTERN.test(value), SUPPORTED_YEAR_MESSAGE);

export const calendarDateSchema = z.iso
  .date()
  .refine((value) => SUPPORTED_YEAR_PATTERN.test(value), SUPPORTED_YEAR_MESSAGE);

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:mm');

export const timezoneSchema = z.string().max(64).refine(isTimezone, 'expected an IANA time zone');

export const currencySchema = z
  .string()
  .length(3)
  .refine((code) => CURRENCY_CODES.has(code), 'expected an ISO 4217 currency code');

export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed user text. PostgreSQL stores neither NUL characters nor unpaired surrogates. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'text must not contain NUL characters')
    .overwrite((text) => text.toWellFormed());
}

export const placeSchema = z
  .object({ label: createTextSchema(1, 200), lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorBody' });
