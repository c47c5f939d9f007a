import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { getNotificationSettings, getUser } from '../users/index.ts';
import { readUserRowBatches } from './repository.ts';
import { accountExportSchema } from './schemas.ts';
import { USER_DATA_RULES } from './user-data.ts';

const EXPORTED_RULES = USER_DATA_RULES.filter((rule) => rule.exportName);
const exportHeaderSchema = accountExportSchema.omit({ records: true });

/** Yields the JSON text of `header` with `records` added, one row per line. */
async function* serializeExport(
  db: Database,
  userId: string,
  header: object,
): AsyncGenerator<string> {
  yield `${JSON.stringify(header).slice(0, -1)},\n"records":{`;
  for (const [ruleIndex, rule] of EXPORTED_RULES.entries()) {
    yield `${ruleIndex > 0 ? ',' : ''}\n"${rule.exportName}":[`;
    let separator = '\n';
    for await (const rows of readUserRowBatches(db, rule, userId)) {
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '\n}}\n';
}

/** Reads the next batch of rows only when the client has taken the previous one. */
export async function sendAccountExport(
  context: ServerContext,
  userId: string,
  response: Response,
): Promise<void> {
  const header = exportHeaderSchema.parse({
    exportedAt: new Date().toISOString(),
    profile: await getUser(context, userId),
    notificationSettings: await getNotificationSettings(context, userId),
  });
  await pipeline(serializeExport(context.db, userId, header), response.type('json'));
}
