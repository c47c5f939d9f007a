import { z } from 'zod';

import { ValidationError } from './errors.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.base64url().max(500).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
  componentName: string,
): z.ZodType<Page<Item>> {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id: componentName });
}

/** Builds a page from `limit + 1` rows. The cursor holds the sort key of the page's last row. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError('invalid_cursor', 'cursor is not a nextCursor of this list');
  }
}
