import dayjs from 'dayjs';

import type { ServerContext } from '../../context.ts';
import { extractDate } from './extract-date.ts';
import { extractTotal } from './extract-total.ts';
import { prepareImage } from './prepare-image.ts';

/** Stores nothing. `currency` sets the decimals of the total and the likelier order of a date. */
export async function scanReceipt(
  context: ServerContext,
  content: Buffer,
  currency: string,
): Promise<{ totalMinor: number | null; date: string | null }> {
  const lines = await context.adapters.ocrEngine.recognizeLines(await prepareImage(content));
  // The model is trained on Chinese text too, and often returns full-width punctuation.
  const texts = lines.map((line) => line.normalize('NFKC'));
  const latestDate = dayjs().add(1, 'day').format('YYYY-MM-DD');
  return {
    totalMinor: extractTotal(texts, currency),
    date: extractDate(texts, currency, latestDate),
  };
}
