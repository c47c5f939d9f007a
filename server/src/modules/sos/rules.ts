import type { SosInput, SosPosition } from './schemas.ts';

/** Replaces a future instant, which comes from a wrong clock, with the current time. */
export function limitToNow(instant: string): string {
  return new Date(Math.min(Date.parse(instant), Date.now())).toISOString();
}

/** An SOS is never refused for its position: half of one, or 0,0 from a GPS without a fix, is none. */
export function getReportedPosition({
  at,
  lat,
  lng,
  accuracyM,
  positionAt,
}: Omit<SosInput, 'id'>): SosPosition | undefined {
  if (typeof lat !== 'number' || typeof lng !== 'number' || (lat === 0 && lng === 0))
    return undefined;
  return { lat, lng, accuracyM: accuracyM ?? null, positionAt: limitToNow(positionAt ?? at) };
}
