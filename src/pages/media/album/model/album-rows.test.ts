import { buildAlbumRows } from './album-rows';

it('fills rows of three, and starts a row for each day', () => {
  const items = [12, 12, 12, 12, 10].map((day) => ({ sentAt: `2027-01-${day}T12:00:00Z` }));

  const rows = buildAlbumRows(items);

  expect(rows.map((row) => [row.items.length, row.isDayStart])).toEqual([
    [3, true],
    [1, false],
    [1, true],
  ]);
});
