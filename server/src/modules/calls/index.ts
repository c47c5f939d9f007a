import type { ServerModule } from '../../server-module.ts';
import { expiryJob } from './expiry-job.ts';
import { callRoutes } from './routes.ts';
import { callSignalSocketEvent } from './schemas.ts';
import { relaySignal } from './service.ts';

export { removeCallMember } from './member-changes.ts';

export const callsModule: ServerModule = {
  routes: callRoutes,
  jobs: [expiryJob],
  socketEvents: [callSignalSocketEvent],
  socketHandlers: [{ ...callSignalSocketEvent, handle: relaySignal }],
};
