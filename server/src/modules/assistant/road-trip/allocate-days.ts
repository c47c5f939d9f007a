export const MAX_DAILY_DRIVE_HOURS = 8;
/** A drive of several days is split with a margin, because a day must end in a town. */
const PLANNED_DAILY_DRIVE_HOURS = 7.4;
/** Spare days shorten the travel days until they are no longer than this. */
const RELAXED_ROUND_TRIP_HOURS = 6;
const RELAXED_ONE_WAY_HOURS = 3;
const MAX_DAY_TRIP_HOURS = 4;

export interface Journey {
  outboundHours: number;
  /** 0 for a one-way trip. */
  returnHours: number;
  viaCount: number;
}

/** A day trip has one outbound day, which includes the way back. */
export interface DayAllocation {
  outboundDayCount: number;
  stayDayCount: number;
  returnDayCount: number;
}

export function countDriveDays(driveHours: number): number {
  if (driveHours === 0) return 0;
  return driveHours <= MAX_DAILY_DRIVE_HOURS
    ? 1
    : Math.ceil(driveHours / PLANNED_DAILY_DRIVE_HOURS);
}

export function getMinDayCount({ outboundHours, returnHours }: Journey): number {
  if (outboundHours + returnHours <= MAX_DAILY_DRIVE_HOURS) return 1;
  return countDriveDays(outboundHours) + countDriveDays(returnHours);
}

/** Proposes a length with time at the destination, and more of it for a tour of a region. */
export function proposeDayCount(journey: Journey, isTour: boolean): number {
  const { outboundHours, returnHours, viaCount } = journey;
  if (!isTour && outboundHours + returnHours <= MAX_DAY_TRIP_HOURS) return 1;

  const viaDayCount = Math.min(viaCount, Math.floor(outboundHours / RELAXED_ONE_WAY_HOURS));
  const travelDayCount =
    Math.max(countDriveDays(outboundHours), viaDayCount + 1) + countDriveDays(returnHours);
  if (returnHours === 0) return travelDayCount + (isTour ? 2 : 0);
  const stayDayCount = Math.min(3, Math.floor(returnHours / 3));
  return travelDayCount + Math.max(stayDayCount, isTour ? 1 : 0);
}

/** `dayCount` is at least `getMinDayCount(journey)`. */
export function allocateDays(
  { outboundHours, returnHours, viaCount }: Journey,
  dayCount: number,
): DayAllocation {
  if (dayCount === 1) return { outboundDayCount: 1, stayDayCount: 0, returnDayCount: 0 };

  const isRoundTrip = returnHours > 0;
  const outbound = { hours: outboundHours, dayCount: countDriveDays(outboundHours) };
  const inbound = { hours: returnHours, dayCount: countDriveDays(returnHours) };
  const getStayDayCount = (): number => dayCount - outbound.dayCount - inbound.dayCount;
  const getDailyHours = (part: typeof outbound): number => part.hours / (part.dayCount || 1);

  // Each via point gets a night, as long as the drives between them stay worth a day.
  while (
    getStayDayCount() > (isRoundTrip ? 1 : 0) &&
    outbound.dayCount <= viaCount &&
    getDailyHours(outbound) > 2
  ) {
    outbound.dayCount += 1;
  }

  const minStayDayCount = isRoundTrip
    ? Math.max(2, Math.ceil(getStayDayCount() / 2))
    : Math.floor(getStayDayCount() / 4);
  while (getStayDayCount() > minStayDayCount) {
    const longest = getDailyHours(outbound) >= getDailyHours(inbound) - 0.1 ? outbound : inbound;
    if (getDailyHours(longest) <= (isRoundTrip ? RELAXED_ROUND_TRIP_HOURS : RELAXED_ONE_WAY_HOURS))
      break;
    longest.dayCount += 1;
  }
  return {
    outboundDayCount: outbound.dayCount,
    stayDayCount: getStayDayCount(),
    returnDayCount: inbound.dayCount,
  };
}

/** The drive to a destination that suits `dayCount`, and the longest that leaves time there. */
export function getReach(
  dayCount: number,
  isRoundTrip: boolean,
): { idealHours: number; maxHours: number } {
  if (!isRoundTrip) return { idealHours: 2.5 * dayCount, maxHours: 6 * dayCount };
  if (dayCount === 1) return { idealHours: 1.75, maxHours: 3.5 };
  const maxHours = Math.max(
    MAX_DAILY_DRIVE_HOURS,
    Math.floor((dayCount - 1) / 2) * PLANNED_DAILY_DRIVE_HOURS,
  );
  return {
    idealHours: Math.min(1 + 0.65 * dayCount, RELAXED_ROUND_TRIP_HOURS),
    maxHours: Math.min(maxHours, 30),
  };
}
