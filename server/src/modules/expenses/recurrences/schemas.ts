import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import { idSchema } from '../../../http/schemas.ts';
import { expenseSchema, repeatIntervalSchema } from '../schemas.ts';

const stopReasonSchema = z.enum(['participantRemoved', 'eventCancelled']);
export type StopReason = z.infer<typeof stopReasonSchema>;

const recurrenceSchema = z
  .object({
    id: idSchema,
    interval: repeatIntervalSchema,
    nextDate: z.iso.date(),
    latestExpense: expenseSchema,
    stopReason: stopReasonSchema
      .optional()
      .describe('Why it will end on nextDate and add nothing.'),
  })
  .meta({ id: 'Recurrence' });

export const recurrencePageSchema = createPageSchema(recurrenceSchema, 'RecurrencePage');
