import { defineRoute } from '../../http/define-route.ts';
import { getNearestTown } from './places/nearest-town.ts';
import { searchPlaces } from './places/search-places.ts';
import { getDirections } from './roads/directions.ts';
import {
  coordinatesQuerySchema,
  directionsQuerySchema,
  directionsSchema,
  nearestPlaceSchema,
  placeSearchPageSchema,
  placeSearchQuerySchema,
} from './schemas.ts';

export const geoRoutes = [
  defineRoute({
    operationId: 'searchPlaces',
    summary: 'List the ten towns that best match a name, preferring those close to lat and lng',
    method: 'get',
    path: '/places',
    access: 'session',
    query: placeSearchQuerySchema,
    response: placeSearchPageSchema,
    async handle({ context, query: { query, lat, lng } }) {
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { items: await searchPlaces(context, query, near), nextCursor: null };
    },
  }),
  defineRoute({
    operationId: 'getNearestPlace',
    summary: 'Get the town that is nearest to a point',
    method: 'get',
    path: '/places/nearest',
    access: 'session',
    query: coordinatesQuerySchema,
    response: nearestPlaceSchema,
    handle: ({ context, query }) => getNearestTown(context, query),
  }),
  defineRoute({
    operationId: 'getDirections',
    summary: 'Get the fastest drive between two points, each given as lat,lng',
    method: 'get',
    path: '/directions',
    access: 'session',
    query: directionsQuerySchema,
    response: directionsSchema,
    handle: ({ query }) => getDirections(query.origin, query.destination),
  }),
];
