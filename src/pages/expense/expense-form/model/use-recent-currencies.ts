import { useExpenseList } from '@/features/browse-expenses';

/** The currencies in which the event's loaded and unsent expenses were entered, latest first. */
export function useRecentCurrencies(eventId: string): string[] {
  const currencies = useExpenseList(eventId).items.flatMap((item) =>
    typeof item === 'string' ? [] : (item.originalCurrency ?? item.currency),
  );
  return [...new Set(currencies)];
}
