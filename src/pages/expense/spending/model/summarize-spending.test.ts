import { summarizeSpending } from './summarize-spending';

const rent = { category: 'home', currency: 'EUR', amountMinor: 9000, shareMinor: 1000 };
const dinner = { category: 'food', currency: 'EUR', amountMinor: 6000, shareMinor: 3000 };
const ferry = { category: 'transport', currency: 'CHF', amountMinor: 500, shareMinor: 0 };
const SPENDING = {
  categories: [rent, dinner, ferry],
  months: [
    { month: '2027-06', categories: [rent] },
    { month: '2027-07', categories: [dinner, ferry] },
  ],
};

it('sums only the selected month and currency', () => {
  const summary = summarizeSpending(SPENDING, {
    currency: 'EUR',
    scope: 'group',
    month: '2027-07',
  });

  expect(summary.totalMinor).toBe(6000);
});

it("ranks the categories by the user's share and keeps their colours", () => {
  const summary = summarizeSpending(SPENDING, { currency: 'EUR', scope: 'own' });

  expect(summary.categories).toEqual([
    { category: 'food', amountMinor: 3000, fraction: 0.75, colorIndex: 1 },
    { category: 'home', amountMinor: 1000, fraction: 0.25, colorIndex: 0 },
  ]);
});

it('sums all months when the selected one has nothing in the currency', () => {
  const summary = summarizeSpending(SPENDING, {
    currency: 'CHF',
    scope: 'group',
    month: '2027-06',
  });

  expect(summary).toMatchObject({ month: undefined, totalMinor: 500 });
});

it('reads a response without months and shares, as version 1.0.0 cached it', () => {
  const spending = { categories: [{ category: 'home', currency: 'EUR', amountMinor: 9000 }] };

  const summary = summarizeSpending(spending, { currency: 'EUR', scope: 'group' });

  expect(summary).toMatchObject({ totalMinor: 9000, months: [] });
});
