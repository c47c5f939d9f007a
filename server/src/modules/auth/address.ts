import { domainToASCII } from 'node:url';

import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { ValidationError } from '../../http/errors.ts';
import type { CodeChannel } from './schemas.ts';

const emailSchema = z.email({ pattern: z.regexes.html5Email }).max(254).regex(/@.+\./);

function normalizeEmail(text: string): string {
  const email = text
    .replace(/^[^<>@]*<(.+)>$/, '$1')
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/[.,;]$/, '')
    .replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) => domainToASCII(domain));
  if (!emailSchema.safeParse(email).success) {
    throw new ValidationError('invalid_email', 'address is not a single valid email address');
  }
  return email;
}

function normalizePhone(text: string): string {
  const internationalText = text.replace(/^00/, '+');
  if (/^[\d\s().\-/]+$/.test(internationalText)) {
    throw new ValidationError(
      'country_code_missing',
      'address must start with a country calling code, such as +44',
    );
  }
  // `isValid` would refuse number ranges that are newer than the bundled metadata.
  const phoneNumber = parsePhoneNumberFromString(internationalText);
  if (!phoneNumber?.isPossible() || phoneNumber.ext) {
    throw new ValidationError('invalid_phone', 'address is not a number that can receive an SMS');
  }
  return phoneNumber.number;
}

/** Returns the one stored form of an address: a lower-case email address or an E.164 number. */
export function normalizeAddress(channel: CodeChannel, input: string): string {
  // Text that is copied from a contacts app is often wrapped in invisible format characters.
  const text = input
    .normalize('NFKC')
    .replaceAll(/\p{Cf}/gu, '')
    .trim();
  return channel === 'email' ? normalizeEmail(text) : normalizePhone(text);
}
