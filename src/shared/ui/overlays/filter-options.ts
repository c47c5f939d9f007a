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

/** Returns the options that contain every word of `query`, ignoring case and diacritics. */
export function filterOptions<Option extends SearchableOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return options;

  return options.filter(({ label, description = '', keywords = '' }) => {
    const searchText = normalizeText(`${label} ${description} ${keywords}`);
    return words.every((word) => searchText.includes(word));
  });
}
