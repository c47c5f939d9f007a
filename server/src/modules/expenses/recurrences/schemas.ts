import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import { idSchema } from '../../../http/schemas.ts';
import { expenseSchema, repeatIntervalSchema } from '../schemas.ts';

const recurrenceSchema = z
  .object({
    id: idSchema,
    interval: repeatIntervalSchema,
    nextDate: z.iso.date(),
    latestExpense: expenseSchema,
  })
  .meta({ id: 'Recurrence' });

export const recurrencePageSchema = createPageSchema(recurrenceSchema, 'RecurrencePage');
