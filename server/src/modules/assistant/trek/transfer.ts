// The way from the origin to the trailhead.
import type { Place } from '../../../http/schemas.ts';
import { findDirections, isWithinDistance, MIN_TRANSFER_DISTANCE_M } from '../../geo/index.ts';
import { formatTime, toScheduleMinutes } from '../calendar.ts';
import { getDayEndMinutes, type PlanInput, type PlannedDay, type PlannedStop } from '../plan.ts';
import type { DraftLeg } from '../schemas.ts';
import { formatDuration, hasTownName, labelSpot } from '../wording.ts';

const EARLIEST_DEPARTURE_MINUTES = 4.5 * 60;
/** After a longer drive, the walk starts on the next day. */
const MAX_SAME_DAY_DRIVE_S = 4 * 3600;
const MAX_DRIVE_S = 14 * 3600;
const TRAILHEAD_PATTERN = /trail ?head|car ?park|parking|base village|the (?:start|bottom|base)/i;

function isAtTrailhead(place: Place, trailhead: Place): boolean {
  return isWithinDistance(place, trailhead, MIN_TRANSFER_DISTANCE_M);
}

function findDrive(from: Place, trailhead: Place): DraftLeg | undefined {
  const drive = findDirections(from, trailhead);
  return drive && drive.durationS <= MAX_DRIVE_S ? { ...drive, mode: 'drive' } : undefined;
}

/** Locates the text's "meet at": in the origin, unless its words point at the trailhead. */
export function locateMeetup({ parsed, origin }: PlanInput, trailhead: Place): Place | undefined {
  const name = parsed.meetupLabel;
  if (!name) return undefined;
  const isTrailheadSpot =
    !hasTownName(name, origin) && (hasTownName(name, trailhead) || TRAILHEAD_PATTERN.test(name));
  return labelSpot(isTrailheadSpot ? trailhead : origin, name);
}

export function needsTravelDay(input: PlanInput, trailhead: Place): boolean {
  const meetup = locateMeetup(input, trailhead);
  if (!meetup || isAtTrailhead(meetup, trailhead)) return false;
  return (findDrive(meetup, trailhead)?.durationS ?? Infinity) > MAX_SAME_DAY_DRIVE_S;
}

export function planTravelDay(meetup: Place, trailhead: Place, startMinutes: number): PlannedDay {
  const start: PlannedStop = { place: meetup, kind: 'meetup', minutes: startMinutes };
  const drive = findDrive(meetup, trailhead);
  if (!drive) {
    const notes = `Travel to ${trailhead.label}. It is not a day's drive away, so check the flights or allow extra days.`;
    return { stops: [start], legs: [], endMinutes: getDayEndMinutes(startMinutes), notes };
  }
  const minutes = startMinutes + toScheduleMinutes(drive.durationS);
  return {
    stops: [start, { place: trailhead, kind: 'overnight', minutes }],
    legs: [drive],
    endMinutes: getDayEndMinutes(minutes),
    notes: `Drive to ${trailhead.label} for the night. About ${formatDuration(drive.durationS)} on the road.`,
  };
}

/** Starts the walking `day` at `meetup`, and delays its stops by the drive from there. */
export function prependMeetup(day: PlannedDay, meetup: Place): PlannedDay {
  const [start, ...laterStops] = day.stops as [PlannedStop, ...PlannedStop[]];
  const drive = isAtTrailhead(meetup, start.place) ? undefined : findDrive(meetup, start.place);
  if (!drive) {
    const place = { ...start.place, label: meetup.label };
    return { ...day, stops: [{ ...start, place }, ...laterStops] };
  }
  const delayMinutes = toScheduleMinutes(drive.durationS);
  const stops = day.stops.map((stop) => ({ ...stop, minutes: stop.minutes + delayMinutes }));
  return {
    stops: [{ ...start, place: meetup, kind: 'meetup' }, ...stops],
    legs: [drive, ...day.legs],
    endMinutes: getDayEndMinutes(stops.at(-1)!.minutes),
    notes: day.notes,
  };
}

/** For a group that meets at the trailhead. Empty if `origin` is there. */
export function describeTransfer(origin: Place, trailhead: Place, startMinutes: number): string {
  if (isAtTrailhead(origin, trailhead)) return '';
  const drive = findDrive(origin, trailhead);
  if (!drive) return `Allow extra days to get to ${trailhead.label} from ${origin.label}.`;

  const departureMinutes = startMinutes - toScheduleMinutes(drive.durationS);
  const advice =
    departureMinutes >= EARLIEST_DEPARTURE_MINUTES
      ? `leave by ${formatTime(departureMinutes)}`
      : 'travel the day before';
  return `The trailhead is about ${formatDuration(drive.durationS)} from ${origin.label}, so ${advice}.`;
}
