import type { Route } from './http/define-route.ts';
import type { Job } from './jobs/define-job.ts';
import type { SocketEvent, SocketHandler } from './realtime/socket-events.ts';

/** What a module adds to the server. `modules/index.ts` lists every module. */
export interface ServerModule {
  routes: Route[];
  jobs?: Job[];
  /** Server-to-client events, listed so that their payloads appear in the OpenAPI file. */
  socketEvents?: SocketEvent[];
  socketHandlers?: SocketHandler[];
}
