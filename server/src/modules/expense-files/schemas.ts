import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { DATE_ORDERS } from './parsing/parse-date.ts';
import { MAX_MEMBER_COUNT } from './parsing/parse-file.ts';

export const NEW_GUEST = 'guest';

export const importPreviewSchema = z
  .object({
    names: z.array(z.string()).describe('The member columns, in order.'),
    balances: z
      .array(
        z
          .object({ name: z.string(), currency: z.string(), amountMinor: z.int() })
          .meta({ id: 'ImportBalance' }),
      )
      .describe('For each currency, one item per member column, in order.'),
    expenseCount: z.int(),
    paymentCount: z.int(),
    skippedRowCount: z.int().describe('Rows that change no balance.'),
    ambiguousDate: z
      .object({ text: z.string(), dayFirst: z.iso.date(), monthFirst: z.iso.date() })
      .meta({ id: 'AmbiguousDate' })
      .optional(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importQuerySchema = z.object({
  members: z
    .string()
    .max(8000)
    .describe(`Comma-separated, for each member column: a participant's userId or "${NEW_GUEST}".`),
  dateOrder: z.enum(DATE_ORDERS).meta({ id: 'DateOrder' }).optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const memberMappingSchema = z.object({
  members: z.array(z.union([z.literal(NEW_GUEST), idSchema])).max(MAX_MEMBER_COUNT),
});

export const importResultSchema = z
  .object({ importedRowCount: z.int(), duplicateRowCount: z.int() })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;
