// Helpers for the titles and notes of a draft, which users read.
import { MAX_TITLE_LENGTH } from './schemas.ts';

const listFormat = new Intl.ListFormat('en-GB');

export function formatList(items: string[]): string {
  return listFormat.format(items);
}

/** Capitalises `text` and cuts it to the length of an event's title. */
export function toTitle(text: string): string {
  return (text.charAt(0).toUpperCase() + text.slice(1))
    .slice(0, MAX_TITLE_LENGTH)
    .toWellFormed()
    .trim();
}

/** Returns "40 minutes", "1 hour" or "2½ hours". */
export function formatDuration(durationS: number): string {
  if (durationS < 50 * 60) return `${Math.max(10, Math.round(durationS / 600) * 10)} minutes`;
  const halfHourCount = Math.round(durationS / 1800);
  if (halfHourCount === 2) return '1 hour';
  return `${Math.floor(halfHourCount / 2)}${halfHourCount % 2 === 1 ? '½' : ''} hours`;
}
