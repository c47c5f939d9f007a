import { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import { idSchema } from '../../http/schemas.ts';
import { emitToUsers } from '../../realtime/rooms.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';

export const accountUpdateSocketEvent: SocketEvent<{ userId: string }> = {
  name: 'account:update',
  payload: z.object({ userId: idSchema }).meta({ id: 'AccountUpdate' }),
};

/** Tells the user's own clients to refetch the resources under `/me`. */
export function emitAccountUpdate(context: ServerContext, userId: string): void {
  emitToUsers(context, [userId], accountUpdateSocketEvent, { userId });
}
