import type { ServerModule } from '../../server-module.ts';
import { eventUpdateSocketEvent } from './event-updates.ts';

export { emitEventUpdate, eventUpdateSocketEvent } from './event-updates.ts';
export { getPermissions, hasPermission, PERMISSIONS } from './permissions.ts';
export { findMembership, listActiveUserIds, lockEvent, type Membership } from './repository.ts';
export { requireOrganiser, requireParticipant } from './service.ts';

export const accessModule: ServerModule = { routes: [], socketEvents: [eventUpdateSocketEvent] };
