import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { CsvError, parse } from 'csv-parse';

import { ValidationError } from '../../../http/errors.ts';
import { createRowError } from './errors.ts';

/** Date, description, category, cost and currency. One column per member follows them. */
export const FIXED_COLUMN_COUNT = 5;

const CHUNK_BYTES = 64 * 1024;
const MAX_RECORD_LENGTH = 20_000;
const MAX_ROW_COUNT = 200_000;
const DELIMITERS = ['\t', ';', ','];

export interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

/** Spreadsheets save UTF-8, UTF-16 with a byte order mark, or the Windows code page. */
function decodeText(content: Buffer): string {
  const isUtf16 = content[0] === 0xff && content[1] === 0xfe;
  const byteEncoding = isUtf8(content) ? 'utf-8' : 'windows-1252';
  return new TextDecoder(isUtf16 ? 'utf-16le' : byteEncoding).decode(content).replaceAll('\0', '');
}

/** Uses the header, which is the first line with enough columns and has no decimal commas. */
function detectDelimiter(text: string): string | undefined {
  return text
    .slice(0, CHUNK_BYTES)
    .split(/[\r\n]+/, 20)
    .map((line) =>
      DELIMITERS.find((delimiter) => line.split(delimiter).length > FIXED_COLUMN_COUNT),
    )
    .find(Boolean);
}

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Yields the rows that have a value, with trimmed cells. */
export async function* readRecords(content: Buffer): AsyncGenerator<CsvRecord> {
  const text = decodeText(content);
  const parser = parse({
    delimiter: detectDelimiter(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_RECORD_LENGTH,
  });

  let rowNumber = 0;
  try {
    for await (const record of Readable.from(splitIntoChunks(Buffer.from(text))).pipe(parser)) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_COUNT) {
        throw new ValidationError(
          'import_too_many_rows',
          `the file has more than ${MAX_ROW_COUNT} rows`,
          { limit: MAX_ROW_COUNT },
        );
      }
      const cells = (record as string[]).map((cell) => cell.trim());
      if (cells.some(Boolean)) yield { rowNumber, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createRowError(
      'import_row_malformed',
      parser.info.records + 1,
      `invalid CSV: ${error.code}`,
    );
  }
}
