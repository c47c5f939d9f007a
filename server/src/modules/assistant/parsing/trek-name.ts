import { foldText, listTreks, normalizePlaceName, type Trek } from '../../geo/index.ts';

const TRAIL_WORD_PATTERN =
  /\b(trail|track|way|path|camino|circuit|base camp|crossing|tour du|alta via|kungsleden|laugavegur)\b/;

/** Finds the first trek of the catalogue that `text` names. `isTrail` is false for a name like "Snowdon". */
export function findNamedTrek(text: string): { trek: Trek; isTrail: boolean } | undefined {
  const paddedText = ` ${normalizePlaceName(text)} `;
  return listTreks()
    .flatMap((trek) =>
      trek.names.map(foldText).map((name) => ({
        trek,
        isTrail: TRAIL_WORD_PATTERN.test(name),
        index: paddedText.indexOf(` ${name} `),
      })),
    )
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0];
}
