import { readCompressedJson } from '../data-files.ts';
import { toRegionKey } from './region.ts';

export const NATURAL_REGIONS_FILE_NAME = 'natural-regions.json.br';

/** A mountain range, desert, island, peninsula or similar feature. */
export interface NaturalRegion {
  name: string;
  /** Encoded polylines. */
  rings: string[];
}

let cachedRegions: (NaturalRegion & { key: string })[] | undefined;

export function listNaturalRegions(name: string): NaturalRegion[] {
  cachedRegions ??= readCompressedJson<NaturalRegion[]>(NATURAL_REGIONS_FILE_NAME).map(
    (region) => ({ ...region, key: toRegionKey(region.name) }),
  );
  const key = toRegionKey(name);
  return cachedRegions.filter((region) => region.key === key);
}
