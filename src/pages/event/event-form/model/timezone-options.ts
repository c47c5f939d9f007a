// The raw list needs no Intl. The package's `getTimeZones` builds a formatter for every zone.
import rawTimezones from '@vvo/tzdb/raw-time-zones.json';

import { getTimezoneCity } from '@/entities/event';
import type { SheetOption } from '@/shared/ui';

export const TIMEZONE_OPTIONS: SheetOption[] = rawTimezones
  .map(({ name, countryName, alternativeName, abbreviation, mainCities, group }) => ({
    value: name,
    label: getTimezoneCity(name),
    description: `${countryName} · ${alternativeName}`,
    keywords: [abbreviation, ...mainCities, ...group].join(' '),
  }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

/** "Berlin · Central European Time". `timezone` can be an alias, such as Asia/Calcutta. */
export function formatTimezone(timezone: string): string {
  const record =
    rawTimezones.find(({ name }) => name === timezone) ??
    rawTimezones.find(({ group }) => group.includes(timezone));
  const city = getTimezoneCity(timezone);
  return record ? `${city} · ${record.alternativeName}` : city;
}
