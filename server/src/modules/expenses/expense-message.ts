import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { NewExpenseRow } from '../../db/tables/expenses.ts';
import { postSystemMessage, type SystemPayload } from '../chats/index.ts';

export type ExpenseMessageType = Extract<SystemPayload, { expenseId: string }>['type'];

export function buildExpensePayload(
  type: ExpenseMessageType,
  { id, title, amountMinor, currency }: NewExpenseRow,
): SystemPayload {
  return { type, expenseId: id, title, amountMinor, currency };
}

export async function postExpenseMessage(
  context: ServerContext,
  event: EventRow,
  senderId: string,
  type: ExpenseMessageType,
  expense: NewExpenseRow,
): Promise<void> {
  await postSystemMessage(context, event, senderId, buildExpensePayload(type, expense));
}
