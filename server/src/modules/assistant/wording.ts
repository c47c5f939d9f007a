// Helpers for the titles and notes of a draft, which users read.
import type { Place } from '../../http/schemas.ts';
import { foldText } from '../geo/index.ts';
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

/** Writes the name of `town` in `text` as its label does. */
export function capitalizeTownName(text: string, { label }: Place): string {
  const index = ` ${text} `.toLowerCase().indexOf(` ${label} `.toLowerCase());
  return index < 0 ? text : text.slice(0, index) + label + text.slice(index + label.length);
}

/** "Chamonix" counts as the name of Chamonix-Mont-Blanc. */
export function hasTownName(text: string, { label }: Place): boolean {
  return foldText(text).includes(foldText(label.split('-')[0]!));
}

/** Returns `town` with the label "Old Mill, Bath", or "Bath station" if `spotName` names the town. */
export function labelSpot(town: Place, spotName: string): Place {
  const label = hasTownName(spotName, town) ? spotName : `${spotName}, ${town.label}`;
  return { ...town, label: toTitle(capitalizeTownName(label, town)) };
}

/** Returns "40 minutes", "1 hour" or "2½ hours". */
export function formatDuration(durationS: number): string {
  if (durationS < 50 * 60) return `${Math.max(10, Math.round(durationS / 600) * 10)} minutes`;
  const halfHourCount = Math.round(durationS / 1800);
  if (halfHourCount === 2) return '1 hour';
  return `${Math.floor(halfHourCount / 2)}${halfHourCount % 2 === 1 ? '½' : ''} hours`;
}
