import type { ServerContext } from '../../../context.ts';
import { getAvatarUrl } from '../../users/index.ts';
import { getBalances } from '../balances/service.ts';
import { listMemberRows } from './repository.ts';
import type { SettlementPlan } from './schemas.ts';

/** Carries the title and the names, because a removed participant can read neither elsewhere. */
export async function getSettlementPlan(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<SettlementPlan> {
  const { event, transfers } = await getBalances(context, userId, eventId);
  const memberIds = transfers.flatMap(({ fromId, toId }) => [fromId, toId]);
  const memberRows = await listMemberRows(context.db, eventId, memberIds);
  return {
    eventTitle: event.title,
    transfers,
    members: memberRows.map((row) => ({ ...row, avatarUrl: getAvatarUrl(row.avatarKey) })),
  };
}
