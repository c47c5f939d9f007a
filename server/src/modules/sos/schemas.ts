import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import {
  idSchema,
  instantInputSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';

const accuracySchema = z.number().min(0).max(40_000_000);

export const sosInputSchema = z
  .object({
    id: idSchema,
    at: instantInputSchema.describe('When it was raised, which can be long before the request'),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: accuracySchema.nullish(),
    positionAt: instantInputSchema
      .nullish()
      .describe('When the position was measured. The default is `at`'),
  })
  .meta({ id: 'SosInput' });
export type SosInput = z.infer<typeof sosInputSchema>;

export const sosPositionSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: accuracySchema.nullable(),
    positionAt: instantInputSchema,
  })
  .meta({ id: 'SosPosition' });
export type SosPosition = z.infer<typeof sosPositionSchema>;

export const sosSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    eventTitle: z.string(),
    userId: idSchema,
    displayName: z.string(),
    at: instantSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    positionAt: instantSchema.nullable(),
    resolvedAt: instantSchema.nullable(),
    responders: z.array(
      z.object({ userId: idSchema, displayName: z.string() }).meta({ id: 'SosResponder' }),
    ),
  })
  .meta({ id: 'Sos' });
export type Sos = z.infer<typeof sosSchema>;

export const sosPageSchema = createPageSchema(sosSchema, 'SosPage');
export const sosSortKeySchema = z.tuple([instantInputSchema, idSchema]);

export const newSosSocketEvent: SocketEvent<Sos> = { name: 'sos:new', payload: sosSchema };
