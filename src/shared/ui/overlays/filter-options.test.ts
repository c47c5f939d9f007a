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

describe('ranking', () => {
  const COUNTRIES = [
    { label: 'Australia', keywords: 'AU' },
    { label: 'British Indian Ocean Territory', keywords: 'IO' },
    { label: 'Equatorial Guinea', keywords: 'GQ' },
    { label: 'India', keywords: 'IN' },
    { label: 'Indonesia', keywords: 'ID' },
    { label: 'United States', keywords: 'US' },
  ];

  it.each([
    ['the start of the label', 'ind', ['India', 'Indonesia', 'British Indian Ocean Territory']],
    ['a whole field', 'us', ['United States', 'Australia']],
    ['the start of a word', 'st', ['United States', 'Australia']],
  ])('puts a match of %s first', (_title, query, expectedLabels) => {
    expect(filterOptions(COUNTRIES, query).map((option) => option.label)).toEqual(expectedLabels);
  });
});
