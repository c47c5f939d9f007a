import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { getLocales } from 'expo-localization';
import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/examples.mobile.json';

const FALLBACK_COUNTRY_CODE = 'US';

// Hermes has no Intl.DisplayNames, and the bundled time zone list names all but these regions.
const NAMES_BY_COUNTRY_CODE = new Map([
  ['AC', 'Ascension Island'],
  ['TA', 'Tristan da Cunha'],
  ['XK', 'Kosovo'],
  ...rawTimeZones.map((zone) => [zone.countryCode, zone.countryName.trim()] as const),
]);

export interface Country {
  code: CountryCode;
  name: string;
  /** With its plus sign, such as `+44`. */
  callingCode: string;
}

export function getCountry(code: CountryCode): Country {
  return {
    code,
    name: NAMES_BY_COUNTRY_CODE.get(code) ?? code,
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

export function formatExampleNumber(code: CountryCode): string | undefined {
  return getExampleNumber(code, exampleNumbers)?.formatNational();
}

export function getDeviceCountryCode(): CountryCode {
  const regionCode = getLocales()[0].regionCode ?? '';
  return isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY_CODE;
}

/** Returns every country, sorted by name. */
export function listCountries(): Country[] {
  const { compare } = new Intl.Collator('en');
  return getCountries()
    .map(getCountry)
    .sort((first, second) => compare(first.name, second.name));
}
