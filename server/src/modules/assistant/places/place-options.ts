import type { Place } from '../../../http/schemas.ts';
import type { Town } from '../../geo/index.ts';
import type { Option } from '../schemas.ts';

export function toPlace({ label, lat, lng }: Place): Place {
  return { label, lat, lng };
}

export function formatArea({ label, region, country }: Town): string {
  return region && region !== label ? `${region}, ${country}` : country;
}

export function toPlaceOption(field: 'origin' | 'destination', town: Town): Option {
  return { answers: { [field]: toPlace(town) }, area: formatArea(town) };
}
