import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { eraseMessage } from '../chats/index.ts';
import { extractMessageText } from './message-text.ts';
import {
  closeMessageReports,
  findReadableMessage,
  findReportedMessageId,
  insertReport,
  selectOpenReports,
} from './repository.ts';
import { reportCursorSchema, type Report, type ReportInput, type Resolution } from './schemas.ts';

export async function reportMessage(
  context: ServerContext,
  reporterId: string,
  messageId: string,
  { reason }: ReportInput,
): Promise<void> {
  const message = await findReadableMessage(context.db, messageId, reporterId);
  if (!message || message.deletedAt) throw new NotFoundError('message', messageId);
  if (message.kind === 'system' || message.senderId === reporterId) {
    throw new ValidationError(
      'message_not_reportable',
      "only another user's message can be reported",
    );
  }

  const messageText = extractMessageText(message);
  await insertReport(context.db, {
    messageId,
    reporterId,
    reason,
    messageText,
    mediaKey: message.media?.key,
  });
}

export async function listOpenReports(
  context: ServerContext,
  { limit, cursor }: PageQuery,
): Promise<Page<Report>> {
  const rows = await selectOpenReports(
    context.db,
    limit + 1,
    decodeCursor(cursor, reportCursorSchema),
  );
  return buildPage(rows, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

/** Resolves every open report of the same message. */
export function resolveReport(
  context: ServerContext,
  staffId: string,
  reportId: string,
  resolution: Resolution,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const messageId = await findReportedMessageId(context.db, reportId);
    if (!messageId) throw new NotFoundError('report', reportId);

    const closedIds = await closeMessageReports(context.db, messageId, staffId, resolution);
    if (!closedIds.includes(reportId)) {
      throw new ConflictError('report_already_resolved', `report ${reportId} is not open`);
    }
    if (resolution.status === 'messageRemoved') await eraseMessage(context, messageId);
  });
}
