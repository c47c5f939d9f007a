import type { Place } from '../../../http/schemas.ts';
import type { PlanInput } from '../plan.ts';
import { labelSpot } from '../wording.ts';

/** Returns the event's town, with the name of the venue if the text has one, as in "at the Old Mill". */
export function getVenue({ origin, parsed }: PlanInput): Place {
  const name = parsed.meetupLabel ?? parsed.mentions.find(({ role }) => role === 'venue')?.text;
  return name ? labelSpot(origin, name) : origin;
}
