import { suggestCategory } from './suggest-category';

it.each([
  ['Groceries', 'groceries'],
  ['Motorway tolls', 'tickets'],
  ['Taxi to the hotel', 'transport'],
  ['Something else', 'other'],
  ['', 'other'],
])('suggests a category for "%s"', (title, expected) => {
  expect(suggestCategory(title)).toBe(expected);
});
