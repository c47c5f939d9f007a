import { defineRoute } from '../../http/define-route.ts';
import { searchPlaces } from './places/search-places.ts';
import { placeSearchPageSchema, placeSearchQuerySchema } from './schemas.ts';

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
];
