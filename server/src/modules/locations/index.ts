import type { ServerModule } from '../../server-module.ts';
import { locationRoutes } from './routes.ts';
import { locationPingSocketEvent } from './schemas.ts';

export { removeOutliers, splitTrack, type TrackPoint } from './outliers.ts';
export { insertPings } from './ping-repository.ts';
export { recordPings } from './ping-service.ts';
export { mapMemberTracks, type MemberTrack } from './read-tracks.ts';
export { endLocationSharing } from './sharing-service.ts';

export const locationsModule: ServerModule = {
  routes: locationRoutes,
  socketEvents: [locationPingSocketEvent],
};
