import type { ServerModule } from '../../server-module.ts';
import { geoRoutes } from './routes.ts';

export {
  calculateDistanceM,
  getBoundingBox,
  interpolatePoint,
  isWithinDistance,
  listSegments,
  projectOntoLine,
  type Coordinates,
} from './geometry.ts';
export { importPlaces } from './places/import-places.ts';
export { getNearestTown } from './places/nearest-town.ts';
export { foldText, normalizePlaceName } from './places/normalize-name.ts';
export { listNamedPlaces, searchPlaces } from './places/search-places.ts';
export {
  listNearestTowns,
  listTowns,
  listTownsAround,
  type Landscape,
  type Town,
} from './places/town-repository.ts';
export { decodePolyline, encodePolyline } from './polyline.ts';
export { preloadGeoData } from './preload.ts';
export { findNaturalOrAdminRegion, getAdminRegion } from './regions/find-region.ts';
export type { Region } from './regions/region.ts';
export { findTouringRegion, listHighlights, type Highlight } from './regions/touring-regions.ts';
export { findDirections } from './roads/directions.ts';
export { createRouteFinder, findRoute } from './roads/find-route.ts';
export { hasLandConnection } from './roads/road-network.ts';
export { getRoutePoint, joinRoutes, toDirections, type Route } from './roads/route.ts';
export { sumTravelCosts } from './roads/travel-model.ts';
export { directionsSchema } from './schemas.ts';
export { simplifyLine, simplifyLines } from './simplify-lines.ts';
export { listTreks, type Trek } from './treks/trek-catalog.ts';
export { estimateWalk, findTrekDirections, MIN_TRANSFER_DISTANCE_M } from './treks/walking.ts';

export const geoModule: ServerModule = { routes: geoRoutes };
