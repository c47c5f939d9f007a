import { convertToFormValues } from './form-values';
import { getLastRate, setLastRate } from './last-rates';
import { saveExpense } from './save-expense';

it('keeps the last rate when an older converted expense is saved without a new rate', async () => {
  const expense = {
    amountMinor: 6200,
    currency: 'EUR',
    originalAmountMinor: 10_000,
    originalCurrency: 'JPY',
    splits: [],
  };
  const original = { ...expense, unsentEntries: [] };
  const values = convertToFormValues([], original, 'EUR');
  setLastRate('JPY', 'EUR', '0.0058');

  await saveExpense({ eventId: 'event-1', expense, values, original });

  expect(getLastRate('JPY', 'EUR')).toBe('0.0058');
});
