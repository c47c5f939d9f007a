import type { ServerModule } from '../../server-module.ts';
import { locationRoutes } from './routes.ts';
import { locationPingSocketEvent } from './schemas.ts';

export { removeOutliers, splitTrack, type TrackPoint } from './outliers.ts';
export { insertPings, readTrack } from './ping-repository.ts';
export { recordPings } from './ping-service.ts';
export { endLocationSharing } from './sharing-service.ts';

export const locationsModule: ServerModule = {
  routes: locationRoutes,
  socketEvents: [locationPingSocketEvent],
};
