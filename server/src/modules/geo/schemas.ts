import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.ts';

/** Unlike `z.coerce`, this does not read a blank parameter as 0. */
function parseNumberParameter(value: unknown): unknown {
  return typeof value === 'string' && value.trim() ? Number(value) : value;
}

const latitudeParameterSchema = z.preprocess(parseNumberParameter, latitudeSchema);
const longitudeParameterSchema = z.preprocess(parseNumberParameter, longitudeSchema);

export const placeSearchQuerySchema = z
  .object({
    query: createTextSchema(1, 100),
    lat: latitudeParameterSchema.optional(),
    lng: longitudeParameterSchema.optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    message: 'lat and lng must be given together',
  });

const placeSearchResultSchema = z
  .object({
    label: z.string(),
    district: z.string().nullable(),
    region: z.string().nullable(),
    country: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
  })
  .meta({ id: 'PlaceSearchResult' });
export type PlaceSearchResult = z.infer<typeof placeSearchResultSchema>;

export const placeSearchPageSchema = createPageSchema(placeSearchResultSchema, 'PlaceSearchPage');
