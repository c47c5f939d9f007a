import { z } from 'zod';

import { expenseCategory, splitMode } from '../../db/tables/expenses.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
  MAX_AMOUNT_MINOR,
} from '../../http/schemas.ts';

const MAX_SPLIT_COUNT = 500;
const MAX_SHARE_COUNT = 1000;

const categorySchema = z.enum(expenseCategory.enumValues).meta({ id: 'ExpenseCategory' });

const splitSchema = z
  .object({
    userId: idSchema,
    amountMinor: amountMinorSchema,
    shareCount: z.int().min(0).max(MAX_SHARE_COUNT).optional(),
  })
  .meta({ id: 'Split' });

export const expenseInputSchema = z
  .object({
    id: idSchema,
    payerId: idSchema,
    amountMinor: z.int().min(1).max(MAX_AMOUNT_MINOR),
    currency: currencySchema,
    title: createTextSchema(1, 120),
    category: categorySchema.optional(),
    splitMode: z.enum(splitMode.enumValues).meta({ id: 'SplitMode' }),
    splits: z.array(splitSchema).min(1).max(MAX_SPLIT_COUNT),
    date: calendarDateSchema,
  })
  .meta({ id: 'ExpenseInput' });
export type ExpenseInput = z.infer<typeof expenseInputSchema>;

export const expenseSchema = z
  .object({
    ...expenseInputSchema.shape,
    category: categorySchema,
    eventId: idSchema,
    authorId: idSchema,
    createdAt: instantSchema,
    deletedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Expense' });

export const expensePageSchema = createPageSchema(expenseSchema, 'ExpensePage');

export const expenseSortKeySchema = z.object({ date: calendarDateSchema, sequence: z.int() });
export type ExpenseSortKey = z.infer<typeof expenseSortKeySchema>;
