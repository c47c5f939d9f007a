import { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import { idSchema } from '../../http/schemas.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';

const eventUpdateSchema = z
  .object({
    eventId: idSchema,
    resource: z
      .enum(['event', 'participants', 'invites', 'expenses', 'locations', 'trails', 'sos', 'call'])
      .meta({ id: 'EventResource' }),
  })
  .meta({ id: 'EventUpdate' });
type EventUpdate = z.infer<typeof eventUpdateSchema>;

export const eventUpdateSocketEvent: SocketEvent<EventUpdate> = {
  name: 'event:update',
  payload: eventUpdateSchema,
};

/** Tells the clients of the event's active participants to refetch `resource`. */
export function emitEventUpdate(
  context: ServerContext,
  eventId: string,
  resource: EventUpdate['resource'],
): void {
  emitToEvent(context, eventId, eventUpdateSocketEvent, { eventId, resource });
}
