import { assignColumn, suggestMapping } from './member-mapping';

it.each([
  ['a name in another case and without accents', ['ZOE'], ['Zoë'], ['Zoë']],
  ['a full name to a first name', ['Mira Koch', 'Oma'], ['Mira'], ['Mira', 'guest']],
  [
    'neither of two names that fit one person',
    ['Mira Koch', 'Mira Lang'],
    ['Mira'],
    ['guest', 'guest'],
  ],
  ['an exact name before a short form', ['Mira Koch', 'Mira'], ['Mira'], ['guest', 'Mira']],
])('matches %s', (_case, names, displayNames, expected) => {
  const people = displayNames.map((displayName) => ({ userId: displayName, displayName }));

  expect(suggestMapping(names, people)).toEqual(expected);
});

it('takes a participant from the column that had them', () => {
  expect(assignColumn(['user-1', 'guest'], 1, 'user-1')).toEqual(['guest', 'user-1']);
});
