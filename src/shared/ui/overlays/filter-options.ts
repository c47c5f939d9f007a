interface SearchableOption {
  label: string;
  description?: string;
  keywords?: string;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Lower is better: a whole field, the start of the label, the start of a word, any other match. */
function getMatchRank(fields: string[], query: string): number {
  if (fields.includes(query)) return 0;
  if (fields[0]?.startsWith(query)) return 1;
  return fields.some((field) => ` ${field}`.includes(` ${query}`)) ? 2 : 3;
}

/**
 * Returns the options that contain every word of `query`, ignoring case and diacritics. The best
 * matches are first, and equal matches keep their order.
 */
export function filterOptions<Option extends SearchableOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return options;

  return options
    .flatMap((option, index) => {
      const { label, description = '', keywords = '' } = option;
      const fields = [label, description, keywords].map(normalizeText);
      const isMatch = words.every((word) => fields.some((field) => field.includes(word)));
      return isMatch ? [{ option, index, rank: getMatchRank(fields, words.join(' ')) }] : [];
    })
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ option }) => option);
}
