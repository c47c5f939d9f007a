import { z } from 'zod';

import { expenseCategory, repeatInterval, splitMode } from '../../db/tables/expenses.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
  MAX_AMOUNT_MINOR,
} from '../../http/schemas.ts';

export const MAX_TITLE_LENGTH = 120;
const MAX_SPLIT_COUNT = 500;
const MAX_SHARE_COUNT = 1000;

export const categorySchema = z.enum(expenseCategory.enumValues).meta({ id: 'ExpenseCategory' });

const splitSchema = z
  .object({
    userId: idSchema,
    amountMinor: amountMinorSchema,
    shareCount: z.int().min(0).max(MAX_SHARE_COUNT).optional(),
  })
  .meta({ id: 'Split' });

export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const repeatIntervalSchema = z
  .enum(repeatInterval.enumValues)
  .meta({ id: 'RepeatInterval' });

export const expenseUpdateSchema = z
  .object({
    payerId: idSchema,
    amountMinor: positiveAmountSchema,
    currency: currencySchema,
    title: createTextSchema(1, MAX_TITLE_LENGTH),
    category: categorySchema.optional(),
    splitMode: z.enum(splitMode.enumValues).meta({ id: 'SplitMode' }),
    splits: z.array(splitSchema).min(1).max(MAX_SPLIT_COUNT),
    date: calendarDateSchema,
    originalAmountMinor: positiveAmountSchema.nullish(),
    originalCurrency: currencySchema.nullish(),
    receiptKey: idSchema.nullish(),
  })
  .meta({ id: 'ExpenseUpdate' });
export type ExpenseUpdate = z.infer<typeof expenseUpdateSchema>;

export const expenseInputSchema = z
  .object({
    id: idSchema,
    ...expenseUpdateSchema.shape,
    repeatInterval: repeatIntervalSchema.optional(),
  })
  .meta({ id: 'ExpenseInput' });
export type ExpenseInput = z.infer<typeof expenseInputSchema>;

export const expenseSchema = z
  .object({
    id: idSchema,
    ...expenseUpdateSchema.shape,
    category: categorySchema,
    eventId: idSchema,
    authorId: idSchema,
    recurrenceId: idSchema.nullable(),
    createdAt: instantSchema,
    deletedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Expense' });

export const expensePageSchema = createPageSchema(expenseSchema, 'ExpensePage');

export const expenseQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(0, MAX_TITLE_LENGTH).optional().describe('A part of the title.'),
  userId: idSchema.optional().describe('Only the expenses that this person paid or shares.'),
});
export type ExpenseQuery = z.infer<typeof expenseQuerySchema>;

export const expenseSortKeySchema = z.object({ date: calendarDateSchema, sequence: z.int() });
export type ExpenseSortKey = z.infer<typeof expenseSortKeySchema>;
