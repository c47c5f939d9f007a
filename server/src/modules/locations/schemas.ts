import { z } from 'zod';

import { trackingMode } from '../../db/tables/locations.ts';
import {
  idSchema,
  instantInputSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';

const MAX_PINGS_PER_REQUEST = 500;

const trackingModeSchema = z.enum(trackingMode.enumValues).meta({ id: 'TrackingMode' });

export const sharingInputSchema = z
  .object({
    isSharing: z.boolean(),
    mode: trackingModeSchema,
    at: instantInputSchema.describe(
      'When the switch changed, which can be long before the request',
    ),
  })
  .meta({ id: 'SharingInput' });
export type SharingInput = z.infer<typeof sharingInputSchema>;

const pingInputSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number().min(0).max(40_000_000),
    at: instantInputSchema,
    mode: trackingModeSchema,
    speed: z.number().min(-1).max(100_000).nullish().describe('Metres per second; -1 is unknown'),
    altitudeM: z.number().min(-100_000).max(100_000).nullish(),
    batteryLevel: z.number().min(0).max(1).nullish(),
    isStationary: z.boolean().optional().describe('True for the last ping before a rest'),
  })
  .meta({ id: 'PingInput' });
export type PingInput = z.infer<typeof pingInputSchema>;

export const pingBatchSchema = z
  .object({ pings: z.array(pingInputSchema).max(MAX_PINGS_PER_REQUEST) })
  .meta({ id: 'PingBatch' });

const locationPingSchema = z
  .object({
    eventId: idSchema,
    userId: idSchema,
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    at: instantSchema,
    mode: trackingModeSchema,
    speed: z.number().nullable(),
    altitudeM: z.number().nullable(),
    batteryLevel: z.number().nullable(),
    isStationary: z.boolean(),
  })
  .meta({ id: 'LocationPing' });
export type LocationPing = z.infer<typeof locationPingSchema>;

/** Sent when a member's pin moves. */
export const locationPingSocketEvent: SocketEvent<LocationPing> = {
  name: 'location:ping',
  payload: locationPingSchema,
};

const memberLocationSchema = z
  .object({
    userId: idSchema,
    isSharing: z.boolean(),
    mode: trackingModeSchema,
    sharingEndTimes: z.array(instantSchema).describe('When sharing ended, the 20 latest in order'),
    lastPingAt: instantSchema.nullable(),
    position: z.union([locationPingSchema, z.null()]).describe('Null unless sharing'),
  })
  .meta({ id: 'MemberLocation' });
export type MemberLocation = z.infer<typeof memberLocationSchema>;

export const eventLocationsSchema = z
  .object({ members: z.array(memberLocationSchema), serverTime: instantSchema })
  .meta({ id: 'EventLocations' });
export type EventLocations = z.infer<typeof eventLocationsSchema>;

const trailSchema = z
  .object({
    userId: idSchema,
    polylines: z.array(z.string()).describe('Encoded polylines, split at gaps in the recording'),
    endAt: instantSchema,
  })
  .meta({ id: 'Trail' });
export type Trail = z.infer<typeof trailSchema>;

export const eventTrailsSchema = z
  .object({ trails: z.array(trailSchema) })
  .meta({ id: 'EventTrails' });
export type EventTrails = z.infer<typeof eventTrailsSchema>;
