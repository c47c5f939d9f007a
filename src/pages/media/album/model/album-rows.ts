import type { AlbumItem } from '@/shared/api';
import { getCalendarDate } from '@/shared/lib/dates';

export const COLUMN_COUNT = 3;

export interface AlbumRow {
  id: string;
  date: string;
  isDayStart: boolean;
  items: AlbumItem[];
}

/** Splits the items into rows of COLUMN_COUNT. Each day starts a new row. */
export function buildAlbumRows(items: AlbumItem[]): AlbumRow[] {
  const rows: AlbumRow[] = [];
  for (const item of items) {
    const date = getCalendarDate(item.sentAt);
    const lastRow = rows.at(-1);
    if (lastRow?.date === date && lastRow.items.length < COLUMN_COUNT) lastRow.items.push(item);
    else rows.push({ id: item.id, date, isDayStart: lastRow?.date !== date, items: [item] });
  }
  return rows;
}
