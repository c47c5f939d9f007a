import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { ServerContext } from '../../src/context.ts';
import type { ExpenseRow } from '../../src/db/tables/expenses.ts';
import { listActiveUserIds } from '../../src/modules/access/index.ts';
import { listExpenseEntries } from '../../src/modules/expenses/balances/ledger-entries.ts';
import { postLedgerEntries } from '../../src/modules/expenses/balances/service.ts';
import { insertExpense } from '../../src/modules/expenses/repository.ts';
import demo from './demo.json' with { type: 'json' };

/** An expense in which every participant has the share `shareMinor`. */
type DemoExpense = [
  ageDays: number,
  payer: keyof typeof demo.users,
  title: string,
  category: ExpenseRow['category'],
  shareMinor: number,
  currency?: string,
];

const LONG_TITLE = 'Charter flight, three coaches and the whole lakeside hotel for the entire week';

const EXPENSES_BY_EVENT_ID: Record<string, DemoExpense[]> = {
  [demo.events.roadTrip.id]: [
    [0, 'leo', 'Tolls', 'tickets', 600],
    [0, 'jonas', 'Fuel', 'fuel', 1800],
    [0, 'priya', 'Lunch at Chiemsee', 'food', 3060],
    [0, 'mira', 'Guesthouse', 'lodging', 4700],
  ],
  [demo.events.pastTrip.id]: [
    [41, 'mira', 'Lakeside cabin', 'lodging', 2400],
    [41, 'jonas', 'Dinner at the brewery', 'food', 2400],
    [40, 'priya', 'Boat hire', 'activities', 2400],
    [40, 'leo', 'Train home', 'transport', 2400],
  ],
  [demo.events.household.id]: [
    [19, 'mira', 'Vacuum cleaner', 'shopping', 4300],
    [12, 'priya', 'Electricity', 'utilities', 3150],
    [7, 'jonas', 'Internet', 'utilities', 1330],
    [7, 'jonas', 'Boiler repair', 'home', 6200],
    [3, 'mira', 'Pizza night', 'food', 1250],
    [1, 'priya', 'Weekly shop', 'groceries', 2870],
  ],
  [demo.events.extremes.id]: [
    [2, 'sofia', LONG_TITLE, 'transport', 308_641_972],
    [1, 'leo', 'Karaoke', 'activities', 4500, 'JPY'],
    [1, 'jonas', 'Airport breakfast', 'food', 2125, 'KWD'],
  ],
};

export async function seedExpenses(context: ServerContext): Promise<void> {
  for (const [eventId, demoExpenses] of Object.entries(EXPENSES_BY_EVENT_ID)) {
    const userIds = await listActiveUserIds(context.db, eventId);

    for (const [ageDays, payer, title, category, shareMinor, currency = 'EUR'] of demoExpenses) {
      const expense = {
        id: randomUUID(),
        eventId,
        authorId: demo.users[payer].id,
        payerId: demo.users[payer].id,
        title,
        category,
        amountMinor: shareMinor * userIds.length,
        currency,
        splitMode: 'equal' as const,
        splits: userIds.map((userId) => ({ userId, amountMinor: shareMinor })),
        date: dayjs().subtract(ageDays, 'day').format('YYYY-MM-DD'),
      };
      await insertExpense(context.db, expense);
      await postLedgerEntries(context, eventId, listExpenseEntries(expense));
    }
  }
}
