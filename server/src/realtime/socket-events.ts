import type { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { Caller } from '../http/authentication.ts';

/** A Socket.IO event. `payload` needs a `meta({ id })`, which names the generated type. */
export interface SocketEvent<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
}

/** A client-to-server event. The acknowledgement is `{}` or `{ error: { code, message } }`. */
export interface SocketHandler<Payload = unknown> extends SocketEvent<Payload> {
  handle(context: ServerContext, caller: Caller, payload: Payload): Promise<void>;
}
