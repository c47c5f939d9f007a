import type { Place } from '../../../http/schemas.ts';
import type { PlanInput } from '../plan.ts';
import { toTitle } from '../wording.ts';

/** Returns the event's town, with the name of the venue if the text has one, as in "at the Old Mill". */
export function getVenue({ origin, parsed }: PlanInput): Place {
  const name = parsed.mentions.find(({ role }) => role === 'venue')?.text;
  if (!name) return origin;
  return {
    ...origin,
    label: toTitle(name.includes(origin.label) ? name : `${name}, ${origin.label}`),
  };
}
