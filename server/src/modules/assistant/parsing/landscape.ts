import type { Landscape } from '../../geo/index.ts';
import { buildPattern, joinWords } from './patterns.ts';

const LANDSCAPE_WORDS: [Landscape, string][] = [
  ['mountains', 'mountain, mountains, mtns, peaks, snow, alpine'],
  [
    'hills',
    'hill, hills, hill station, hill stations, countryside, nature, forest, forests, woods',
  ],
  ['coast', 'coast, coastal, coastline, beach, beaches, sea, seaside, ocean, shore'],
  ['lakes', 'lake, lakes, lakeside'],
  ['desert', 'desert, deserts, dunes'],
];
const MODIFIER = joinWords(
  'the, some, nearby, nearest, closest, nice, quiet, scenic, easy, short, quick, relaxing, snowy',
);
const LANDSCAPE_RULES = LANDSCAPE_WORDS.map(([landscape, words]) => ({
  landscape,
  expression: buildPattern`^(?:${MODIFIER} )*${joinWords(words)}(?: nearby| somewhere)?$`,
}));

/** Returns the landscape that `phrase` consists of. "The Blue Mountains" is a name instead. */
export function findLandscape(phrase: string): Landscape | undefined {
  return LANDSCAPE_RULES.find(({ expression }) => expression.test(phrase))?.landscape;
}
