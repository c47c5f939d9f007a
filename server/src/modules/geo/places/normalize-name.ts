/** Latin letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ə: 'e',
  }),
);

const WORD_REPLACEMENTS = new Map(
  Object.entries({ st: 'saint', sankt: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' }),
);

/** Keeps the combining marks of other scripts, such as the vowel signs of Devanagari. */
export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function foldText(text: string): string {
  return removeAccents(text.replace(/['‘’`´ʻʼʾʿ]/g, ''))
    .toLowerCase()
    .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+|\p{Variation_Selector}/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/**
 * Folds `name` and expands its abbreviations. The last word is kept, because in a search query it
 * can be incomplete: "st" is also the start of "stuttgart".
 */
export function normalizePlaceName(name: string): string {
  return foldText(name).replace(/\S+(?= )/g, (word) => WORD_REPLACEMENTS.get(word) ?? word);
}
