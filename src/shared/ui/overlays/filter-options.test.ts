import { filterOptions } from './filter-options';

const OPTIONS = [
  { label: 'Icelandic Króna', description: 'ISK' },
  { label: 'Swiss Franc', description: 'CHF', keywords: 'Liechtenstein' },
];

it.each([
  ['ignores case and diacritics', 'KRONA', ['Icelandic Króna']],
  ['matches the description', 'chf', ['Swiss Franc']],
  ['matches keywords', 'liecht', ['Swiss Franc']],
  ['matches words in any order', 'franc  swiss ', ['Swiss Franc']],
  ['treats pattern characters as text', '.*', []],
  ['returns every option for a blank query', ' ', ['Icelandic Króna', 'Swiss Franc']],
])('%s', (_title, query, expectedLabels) => {
  expect(filterOptions(OPTIONS, query).map((option) => option.label)).toEqual(expectedLabels);
});
