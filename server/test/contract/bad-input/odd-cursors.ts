import { z } from 'zod';

import { listLeaves, replaceValue } from './mutations.ts';
import { listOddValues } from './odd-values.ts';

const SCHEMAS_BY_FORMAT = { uuid: z.uuid(), date: z.iso.date(), 'date-time': z.iso.datetime() };

/** A cursor is opaque in the OpenAPI document, so its schema is inferred from a real one. */
function inferSchema(value) {
  const format = Object.keys(SCHEMAS_BY_FORMAT).find(
    (name) => SCHEMAS_BY_FORMAT[name].safeParse(value).success,
  );
  return { type: typeof value, format };
}

/** Returns well-encoded cursors that each differ from `cursor` in one part of the sort key. */
export function listOddCursors(cursor) {
  const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return listLeaves(sortKey)
    .flatMap(({ path, value }) =>
      listOddValues(inferSchema(value)).map((oddValue) => replaceValue(sortKey, path, oddValue)),
    )
    .map((oddSortKey) => Buffer.from(JSON.stringify(oddSortKey) ?? '').toString('base64url'));
}
