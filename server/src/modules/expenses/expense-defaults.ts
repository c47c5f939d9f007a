/** The stored values of the optional fields that a create or an update omits. */
export const EXPENSE_DEFAULTS = {
  category: 'other',
  originalAmountMinor: null,
  originalCurrency: null,
  receiptKey: null,
} as const;
