import type { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { NotFoundError } from '../../http/errors.ts';
import { requireOrganiser, type PERMISSIONS } from '../access/index.ts';
import { findParticipant, type ParticipantProfileRow } from './repository.ts';
import type { participantParamsSchema } from './schemas.ts';

/** The event's `id` and the target's `userId`. */
export type TargetKey = z.infer<typeof participantParamsSchema>;

interface TargetAccess {
  event: EventRow;
  /** Can have the status `removed`. */
  target: ParticipantProfileRow;
}

export async function loadParticipant(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<ParticipantProfileRow> {
  const participant = await findParticipant(context.db, { eventId, userId });
  if (!participant) throw new NotFoundError('participant', userId);
  return participant;
}

/** Checks that the caller has `permission`, and loads the participant that they act on. */
export async function requireTarget(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
  permission: (typeof PERMISSIONS)[number],
): Promise<TargetAccess> {
  const { event } = await requireOrganiser(context, key.id, callerId, permission);
  return { event, target: await loadParticipant(context, key.id, key.userId) };
}
