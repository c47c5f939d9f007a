import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { NewExpenseRow } from '../../db/tables/expenses.ts';
import { postSystemMessage, type SystemPayload } from '../chats/index.ts';

export type ExpenseMessageType = Extract<SystemPayload, { expenseId: string }>['type'];

export async function postExpenseMessage(
  context: ServerContext,
  event: EventRow,
  senderId: string,
  type: ExpenseMessageType,
  { id, title, amountMinor, currency }: NewExpenseRow,
): Promise<void> {
  const payload = { type, expenseId: id, title, amountMinor, currency };
  await postSystemMessage(context, event, senderId, payload);
}
