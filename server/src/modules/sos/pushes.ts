import type { ServerContext } from '../../context.ts';
import type { Caller } from '../../http/authentication.ts';
import { listActiveUserIds } from '../access/index.ts';
import { createPushService } from '../notifications/index.ts';
import type { Sos } from './schemas.ts';

interface SosPush {
  /** Only `sos` is urgent. */
  type: 'sos' | 'sosUpdate';
  title: string;
  body: string;
  isRecipient(userId: string): boolean;
}

async function sendPush(
  context: ServerContext,
  { id, eventId }: Sos,
  push: SosPush,
): Promise<void> {
  const userIds = (await listActiveUserIds(context.db, eventId)).filter(push.isRecipient);
  const data = { type: push.type, path: `/events/${eventId}/map`, eventId, sosId: id };
  await createPushService(context).send(userIds, push.title, push.body, data);
}

/** The body states when the SOS was raised, because it can have been queued for hours. */
export function sendRaisedPush(context: ServerContext, sos: Sos, timeZone: string): Promise<void> {
  const time = new Date(sos.at).toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  return sendPush(context, sos, {
    type: 'sos',
    title: `SOS: ${sos.displayName} needs help`,
    body: `Raised ${time} in ${sos.eventTitle}. Tap to open the map.`,
    isRecipient: (userId) => userId !== sos.userId,
  });
}

export function sendResponsePush(
  context: ServerContext,
  sos: Sos,
  responder: Caller,
): Promise<void> {
  return sendPush(context, sos, {
    type: 'sosUpdate',
    title: `${responder.displayName} is on the way`,
    body: `They saw your SOS in ${sos.eventTitle}.`,
    isRecipient: (userId) => userId === sos.userId,
  });
}

export function sendResolvedPush(
  context: ServerContext,
  sos: Sos,
  resolver: Caller,
): Promise<void> {
  return sendPush(context, sos, {
    type: 'sosUpdate',
    title: `${sos.displayName}’s SOS is resolved`,
    body: `${resolver.displayName} marked it as resolved in ${sos.eventTitle}.`,
    isRecipient: (userId) => userId !== resolver.userId,
  });
}
