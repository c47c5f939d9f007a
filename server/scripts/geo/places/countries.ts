import { removeAccents } from '../../../src/modules/geo/places/normalize-name.ts';

/** Common names that are neither a country's English or native name nor its initials. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['Great Britain'],
  MM: ['Myanmar', 'Burma'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

interface Country {
  name: string;
  otherNames: string[];
  usesLatinScript: boolean;
}

const countriesByCode = new Map<string, Country>();

function buildCountry(countryCode: string): Country {
  const { language, script } = new Intl.Locale(`und-${countryCode}`).maximize();
  const getName = (locale: string): string =>
    new Intl.DisplayNames([locale, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
  return {
    name: getName('en'),
    otherNames: [getName(language), ...(COUNTRY_ALIASES[countryCode] ?? [])],
    usesLatinScript: script === 'Latn',
  };
}

export function getCountry(countryCode: string): Country {
  const country = countriesByCode.get(countryCode) ?? buildCountry(countryCode);
  countriesByCode.set(countryCode, country);
  return country;
}

/** GeoNames romanises other scripts with accents that road signs omit, as in "Manāli". */
export function getDisplayName(name: string, countryCode: string): string {
  return getCountry(countryCode).usesLatinScript ? name : removeAccents(name).normalize();
}
