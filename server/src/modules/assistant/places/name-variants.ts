import { buildPattern, joinWords } from '../parsing/patterns.ts';

const MAX_NAME_WORD_COUNT = 6;
/** Everyday words that are also the names of towns. */
const COMMON_WORD = joinWords(`
  the, my, our, some, a, an, me, us, it, is, are, was, be, get, have, make, take, meet, stay,
  relax, enjoy, celebrate, fun, new, old, big, small, short, long, easy, hard, good, great, scenic,
  quick, family, friend, friends, group, team, boys, girls, day, car, van, bike, hotel, park,
  summit, top, early, late, budget, north, south, east, west, nice, best, lake, mount, man, mum,
  mom, dad, nan, nana, gran, mama, papa, all, as, of, no, bar, pub, tea, club, town, city, way`);
const COMMON_WORD_PATTERN = buildPattern`^${COMMON_WORD}$`;
/** "Oxford Street" and "Lincoln Park" are not in the towns that they are named after. */
const NAMESAKE_SPOT_PATTERN = /^(street|st|road|rd|avenue|ave|lane|square|park|gardens?|arms)$/i;

function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word) && !COMMON_WORD_PATTERN.test(word);
}

/** Whether `text` is one word that is neither short nor an everyday one. */
export function isPossibleName(text: string): boolean {
  return /^\p{L}{4,}$/u.test(text) && !COMMON_WORD_PATTERN.test(text);
}

/**
 * Lists `phrase`, then shorter forms of it. Words are dropped only if they are in lower case, so
 * "sunny Lisbon" is Lisbon but "Venice Beach" is not Venice.
 */
export function listNameVariants(phrase: string): string[] {
  const words = phrase.split(/[ -]/).slice(0, MAX_NAME_WORD_COUNT);
  const startIndex = words.findIndex(
    words.some(isCapitalized) ? isCapitalized : (word) => !COMMON_WORD_PATTERN.test(word),
  );
  if (startIndex < 0) return /^\p{Lu}/u.test(phrase) || words.length > 1 ? [phrase] : [];

  const variants = [phrase];
  for (
    let endIndex = words.length;
    endIndex > Math.max(startIndex, words.findLastIndex(isCapitalized));
    endIndex--
  ) {
    if (endIndex === startIndex + 1 && NAMESAKE_SPOT_PATTERN.test(words[endIndex] ?? '')) break;
    variants.push(words.slice(0, endIndex).join(' '), words.slice(startIndex, endIndex).join(' '));
  }
  return [...new Set(variants)];
}

/** Returns the words of `phrase` after its variant `name`. */
export function getRemainder(phrase: string, name: string): string {
  const words = ` ${phrase.replaceAll('-', ' ')} `;
  return words.slice(words.indexOf(` ${name.replaceAll('-', ' ')} `) + name.length + 2).trim();
}

/** Lists the last words of `phrase`, where "design cohort lagos" has its town. */
export function listEndings(phrase: string): string[] {
  const words = phrase.split(' ');
  return [3, 2, 1]
    .filter((wordCount) => wordCount < words.length)
    .map((wordCount) => words.slice(-wordCount).join(' '))
    .filter((ending) => !COMMON_WORD_PATTERN.test(ending));
}
