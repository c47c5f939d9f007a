import { z } from 'zod';

import { categorySchema } from '../schemas.ts';

export const MAX_MONTH_COUNT = 24;

const categorySpendingSchema = z
  .object({
    category: categorySchema,
    currency: z.string(),
    amountMinor: z.int(),
    shareMinor: z.int().optional().describe("The sum of the caller's splits."),
    expenseCount: z.int(),
  })
  .meta({ id: 'CategorySpending' });
export type CategorySpending = Required<z.infer<typeof categorySpendingSchema>>;

const monthSpendingSchema = z
  .object({ month: z.string().describe('YYYY-MM'), categories: z.array(categorySpendingSchema) })
  .meta({ id: 'MonthSpending' });

export const spendingSchema = z
  .object({
    categories: z.array(categorySpendingSchema).describe('Largest amount first.'),
    months: z
      .array(monthSpendingSchema)
      .optional()
      .describe(`The latest ${MAX_MONTH_COUNT} months that have expenses, oldest first.`),
  })
  .meta({ id: 'Spending' });
export type Spending = z.infer<typeof spendingSchema>;
