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

export const placeSearchPageSchema = createPageSchema(placeSearchResultSchema, 'PlaceSearchPage');

export const coordinatesQuerySchema = z.object({
  lat: latitudeParameterSchema,
  lng: longitudeParameterSchema,
});

export const nearestPlaceSchema = z
  .object({ ...placeSearchResultSchema.shape, distanceM: z.int() })
  .meta({ id: 'NearestPlace' });

const coordinatePairSchema = z
  .string()
  .max(60)
  .regex(/^[^,]+,[^,]+$/, 'expected lat,lng')
  .transform((pair): z.input<typeof coordinatesQuerySchema> => {
    const [lat, lng] = pair.split(',');
    return { lat, lng };
  })
  .pipe(coordinatesQuerySchema);

export const directionsQuerySchema = z.object({
  origin: coordinatePairSchema,
  destination: coordinatePairSchema,
});

export const directionsSchema = z
  .object({
    distanceM: z.int(),
    durationS: z.int(),
    polyline: z
      .string()
      .describe(
        'Encoded with 5 decimals. The first and last segments are straight lines to the road network.',
      ),
    hasFerry: z.boolean(),
  })
  .meta({ id: 'Directions' });
export type Directions = z.infer<typeof directionsSchema>;
