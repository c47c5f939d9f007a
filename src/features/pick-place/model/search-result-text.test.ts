import { formatResultArea, suggestSpotLabel } from './search-result-text';

const munich = {
  label: 'Munich',
  district: 'Upper Bavaria',
  region: 'Bavaria',
  country: 'Germany',
};

describe('formatResultArea', () => {
  it('joins the region and the country', () => {
    expect(formatResultArea(munich, [munich])).toBe('Bavaria, Germany');
  });

  it('omits a region that repeats the name', () => {
    const salzburg = { label: 'Salzburg', district: null, region: 'Salzburg', country: 'Austria' };

    expect(formatResultArea(salzburg, [salzburg])).toBe('Austria');
  });

  it('adds the district when the region has a namesake', () => {
    const namesake = { ...munich, district: 'Lower Bavaria' };

    expect(formatResultArea(munich, [munich, namesake])).toBe('Upper Bavaria, Bavaria, Germany');
  });
});

describe('suggestSpotLabel', () => {
  it('returns a query that names a spot in the town', () => {
    expect(suggestSpotLabel('Munich Central Station ', munich)).toBe('Munich Central Station');
  });

  it.each(['mun', 'München', 'Mnuich', 'munich, germ', 'Munich DE'])(
    'returns the name of the town for "%s"',
    (query) => {
      expect(suggestSpotLabel(query, munich)).toBe('Munich');
    },
  );
});
