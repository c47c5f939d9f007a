import { normalizePlaceName } from '../places/normalize-name.ts';
import type { Town } from '../places/town-repository.ts';

export interface Region {
  name: string;
  /** Its best-known towns. Never empty. */
  towns: Town[];
  /** The town to drive to, if the name is that of one spot in the region. */
  targetTown?: Town;
  /** False if the name can also be an ordinary word, as that of a county can. */
  isWellKnown: boolean;
}

/** Gives "the Yosemite National Park" and "Yosemite" the same key. */
export function toRegionKey(name: string): string {
  return normalizePlaceName(name).replace(
    /^the | (national parks?|region|area|valley|desert|peninsula|countryside)$/g,
    '',
  );
}
