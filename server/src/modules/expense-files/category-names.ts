import type { ExpenseRow } from '../../db/tables/expenses.ts';

export type RowKind = ExpenseRow['category'] | 'payment';

/** The Splitwise category names of each kind of row. An export writes the first one. */
const NAMES_BY_KIND: Record<RowKind, [string, ...string[]]> = {
  payment: [
    'Payment',
    'Zahlung',
    'Pago',
    'Paiement',
    'Pagamento',
    'Betaling',
    'Betalning',
    'Płatność',
  ],
  food: ['Dining out', 'Liquor', 'Food and drink - Other'],
  groceries: ['Groceries'],
  lodging: ['Hotel'],
  fuel: ['Gas/fuel'],
  transport: ['Transportation - Other', 'Bicycle', 'Bus/train', 'Car', 'Parking', 'Plane', 'Taxi'],
  tickets: ['Tickets'],
  activities: ['Entertainment - Other', 'Games', 'Movies', 'Music', 'Sports'],
  shopping: ['Shopping', 'Clothing', 'Electronics', 'Gifts'],
  home: [
    'Home - Other',
    'Cleaning',
    'Furniture',
    'Household supplies',
    'Maintenance',
    'Mortgage',
    'Rent',
  ],
  utilities: [
    'Utilities - Other',
    'Electricity',
    'Heat/gas',
    'Trash',
    'TV/Phone/Internet',
    'Water',
  ],
  health: ['Medical expenses', 'Insurance'],
  other: ['General'],
};

const kindsByName = new Map(
  Object.entries(NAMES_BY_KIND).flatMap(([kind, names]) =>
    names.map((name) => [name.toLowerCase(), kind as RowKind]),
  ),
);

export function getRowKind(categoryName: string): RowKind {
  return kindsByName.get(categoryName.toLowerCase()) ?? 'other';
}

export function getCategoryName(kind: RowKind): string {
  return NAMES_BY_KIND[kind][0];
}
