import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import dayjs from 'dayjs';

import type { ServerContext } from '../../src/context.ts';
import type {
  ExpenseRow,
  NewExpenseRow,
  NewSettlementRow,
  SettlementRow,
} from '../../src/db/tables/expenses.ts';
import { listActiveUserIds } from '../../src/modules/access/index.ts';
import { addLedgerRecords } from '../../src/modules/expenses/index.ts';
import { saveRecurrence } from '../../src/modules/expenses/recurrences/repository.ts';
import { getNextDate } from '../../src/modules/expenses/recurrences/schedule.ts';
import { attachMedia, createUpload } from '../../src/modules/media/service.ts';
import { storeUploadContent } from '../../src/modules/media/upload-content.ts';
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

type DemoSettlement = [
  ageDays: number,
  sender: keyof typeof demo.users,
  recipient: keyof typeof demo.users,
  amountMinor: number,
  status: SettlementRow['status'],
];

const RECEIPT_KEY = '00000000-0000-4000-8500-000000000001';
const EXTRA_FIELDS_BY_TITLE: Record<string, Partial<NewExpenseRow>> = {
  'Dinner at the brewery': { receiptKey: RECEIPT_KEY },
  'Vacuum cleaner': { originalAmountMinor: 10_999, originalCurrency: 'GBP' },
};
const MONTHLY_TITLES = ['Electricity', 'Internet'];
const LONG_TITLE = 'Charter flight, three coaches and the whole lakeside hotel for the entire week';

const EXPENSES_BY_EVENT_ID: Record<string, DemoExpense[]> = {
  [demo.events.roadTrip.id]: [
    [0, 'leo', 'Tolls', 'tickets', 600],
    [0, 'jonas', 'Fuel', 'fuel', 1800],
    [0, 'priya', 'Lunch at Chiemsee', 'food', 3060],
    [0, 'mira', 'Guesthouse', 'lodging', 4700],
  ],
  [demo.events.pastTrip.id]: [
    [41, 'mira', 'Lakeside cabin', 'lodging', 6000],
    [41, 'jonas', 'Dinner at the brewery', 'food', 2160],
    [40, 'priya', 'Boat hire', 'activities', 1200],
    [40, 'leo', 'Train home', 'transport', 2400],
  ],
  [demo.events.household.id]: [
    [98, 'mira', 'Moving van', 'transport', 4000],
    [95, 'jonas', 'Sofa and shelves', 'home', 14_000],
    [88, 'priya', 'Flat-warming party', 'food', 4800],
    [72, 'priya', 'Gas and heating', 'utilities', 5200],
    [64, 'mira', 'Big shop', 'groceries', 4600],
    [47, 'mira', 'Window cleaner', 'home', 2400],
    [41, 'priya', 'Water', 'utilities', 4000],
    [33, 'mira', 'Market run', 'groceries', 3000],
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

const SETTLEMENTS_BY_EVENT_ID: Record<string, DemoSettlement[]> = {
  [demo.events.pastTrip.id]: [
    [39, 'leo', 'mira', 2160, 'confirmed'],
    [38, 'jonas', 'mira', 3120, 'confirmed'],
    [37, 'priya', 'mira', 6960, 'confirmed'],
  ],
  [demo.events.roadTrip.id]: [
    [0, 'jonas', 'priya', 2080, 'proposed'],
    [0, 'leo', 'mira', 7760, 'paid'],
  ],
  [demo.events.household.id]: [[2, 'priya', 'jonas', 1040, 'disputed']],
};

function buildExpense(eventId: string, userIds: string[], demoExpense: DemoExpense): NewExpenseRow {
  const [ageDays, payer, title, category, shareMinor, currency = 'EUR'] = demoExpense;
  const id = randomUUID();
  return {
    id,
    eventId,
    authorId: demo.users[payer].id,
    payerId: demo.users[payer].id,
    title,
    category,
    amountMinor: shareMinor * userIds.length,
    currency,
    splitMode: 'equal',
    splits: userIds.map((userId) => ({ userId, amountMinor: shareMinor })),
    date: dayjs().subtract(ageDays, 'day').format('YYYY-MM-DD'),
    recurrenceId: MONTHLY_TITLES.includes(title) ? id : null,
    ...EXTRA_FIELDS_BY_TITLE[title],
  };
}

function buildSettlement(eventId: string, demoSettlement: DemoSettlement): NewSettlementRow {
  const [ageDays, sender, recipient, amountMinor, status] = demoSettlement;
  return {
    id: randomUUID(),
    eventId,
    authorId: demo.users[sender].id,
    fromId: demo.users[sender].id,
    toId: demo.users[recipient].id,
    amountMinor,
    currency: 'EUR',
    status,
    updatedAt: dayjs().subtract(ageDays, 'day').toISOString(),
  };
}

async function uploadReceipt(context: ServerContext): Promise<void> {
  const content = await readFile(new URL('receipt.jpg', import.meta.url));
  const ownerId = demo.users.jonas.id;
  const upload = { id: RECEIPT_KEY, purpose: 'receipt' as const, eventId: demo.events.pastTrip.id };
  await createUpload(context, ownerId, { ...upload, mime: 'image/jpeg', bytes: content.length });
  await storeUploadContent(context, ownerId, RECEIPT_KEY, { stream: Readable.from(content) });
  await attachMedia(context, { ...upload, key: RECEIPT_KEY, ownerId });
}

export async function seedExpenses(context: ServerContext): Promise<void> {
  await uploadReceipt(context);
  for (const [eventId, demoExpenses] of Object.entries(EXPENSES_BY_EVENT_ID)) {
    const userIds = await listActiveUserIds(context.db, eventId);
    const expenses = demoExpenses.map((expense) => buildExpense(eventId, userIds, expense));
    const demoSettlements = SETTLEMENTS_BY_EVENT_ID[eventId] ?? [];
    const settlements = demoSettlements.map((settlement) => buildSettlement(eventId, settlement));
    await addLedgerRecords(context, eventId, [{ expenses, settlements }]);

    for (const { id, date } of expenses.filter((expense) => expense.recurrenceId)) {
      const schedule = { interval: 'month' as const, startDate: date, occurrenceCount: 1 };
      await saveRecurrence(context.db, {
        id,
        eventId,
        ...schedule,
        nextDate: getNextDate(schedule),
      });
    }
  }
}
