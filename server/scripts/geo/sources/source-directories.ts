import { parseArgs } from 'node:util';

export interface SourceDirectories {
  geonames: string;
  naturalEarth: string;
  etopo: string;
}

/** Reads the source directories from the command line. */
export function parseSourceDirectories(): SourceDirectories {
  const { values } = parseArgs({
    options: {
      geonames: { type: 'string' },
      'natural-earth': { type: 'string' },
      etopo: { type: 'string' },
    },
  });
  const { geonames, 'natural-earth': naturalEarth, etopo } = values;
  if (!geonames || !naturalEarth || !etopo) {
    throw new Error('expected --geonames, --natural-earth and --etopo, each with a directory');
  }
  return { geonames, naturalEarth, etopo };
}
