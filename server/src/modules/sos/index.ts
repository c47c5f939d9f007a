import type { ServerModule } from '../../server-module.ts';
import { sosRoutes } from './routes.ts';
import { newSosSocketEvent } from './schemas.ts';

export { eraseSosPositions } from './repository.ts';

export const sosModule: ServerModule = { routes: sosRoutes, socketEvents: [newSosSocketEvent] };
