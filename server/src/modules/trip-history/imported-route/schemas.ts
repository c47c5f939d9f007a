import { z } from 'zod';

import { createTextSchema, placeSchema } from '../../../http/schemas.ts';

const polylineSchema = z
  .string()
  .min(4)
  .max(1_000_000)
  .regex(/^[?-~]+$/, 'expected an encoded polyline');

export const importedRouteSchema = z
  .object({
    name: createTextSchema(1, 200),
    polylines: z.array(polylineSchema).max(1000),
    waypoints: z.array(placeSchema).max(500),
  })
  .meta({ id: 'ImportedRoute' });
export type ImportedRoute = z.infer<typeof importedRouteSchema>;

export const importedRouteResultSchema = z
  .object({ route: z.union([importedRouteSchema, z.null()]) })
  .meta({ id: 'ImportedRouteResult' });
export type ImportedRouteResult = z.infer<typeof importedRouteResultSchema>;
