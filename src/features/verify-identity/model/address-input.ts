import { parsePhoneNumberFromString, type CountryCode, type PhoneNumber } from 'libphonenumber-js';

import type { CodeRecipient } from '@/shared/api';

/** Reads a national number of `countryCode`, or any number that has an international prefix. */
export function parsePhoneInput(text: string, countryCode: CountryCode): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'), countryCode);
  return phoneNumber?.isPossible() ? phoneNumber : undefined;
}

export function formatAddress({ channel, address }: CodeRecipient): string {
  if (channel === 'email') return address;
  return parsePhoneNumberFromString(address)?.formatInternational() ?? address;
}
