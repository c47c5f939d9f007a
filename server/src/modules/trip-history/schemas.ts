import { z } from 'zod';

import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, instantInputSchema, instantSchema } from '../../http/schemas.ts';

const MAX_PINGS_PER_PAGE = 5000;

const trackStatisticsSchema = z.object({
  distanceM: z.int(),
  movingTimeS: z.int(),
  ascentM: z.int().nullable().describe('Null if no ping has an altitude'),
});
export type TrackStatistics = z.infer<typeof trackStatisticsSchema>;

const memberSummarySchema = trackStatisticsSchema
  .extend({ userId: idSchema })
  .meta({ id: 'MemberSummary' });

const spendingTotalSchema = z
  .object({ currency: z.string(), amountMinor: z.int() })
  .meta({ id: 'SpendingTotal' });
export type SpendingTotal = z.infer<typeof spendingTotalSchema>;

export const tripSummarySchema = z
  .object({
    members: z.array(memberSummarySchema).describe('The active participants, longest track first'),
    polylines: z
      .array(z.string())
      .describe('The outline of the longest track, as encoded polylines'),
    photoCount: z.int(),
    spending: z.array(spendingTotalSchema).describe('The sum of the expenses in each currency'),
  })
  .meta({ id: 'TripSummary' });
export type TripSummary = z.infer<typeof tripSummarySchema>;

const replaySegmentSchema = z
  .object({
    startFrame: z.int().describe('An index of frameTimesS'),
    polyline: z.string().describe('An encoded polyline with one point per frame'),
  })
  .meta({ id: 'ReplaySegment' });
export type ReplaySegment = z.infer<typeof replaySegmentSchema>;

const replayTrackSchema = z
  .object({ userId: idSchema, segments: z.array(replaySegmentSchema) })
  .meta({ id: 'ReplayTrack' });

export const tripReplaySchema = z
  .object({
    frameTimesS: z.array(z.int()).describe('Epoch seconds. Idle periods have no frames.'),
    tracks: z.array(replayTrackSchema),
  })
  .meta({ id: 'TripReplay' });
export type TripReplay = z.infer<typeof tripReplaySchema>;

export const pingPageQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_PINGS_PER_PAGE).default(MAX_PINGS_PER_PAGE),
});

export const pingCursorSchema = z.object({ userId: idSchema, at: instantInputSchema });
export type PingCursor = z.infer<typeof pingCursorSchema>;

const recordedPingSchema = z
  .object({
    userId: idSchema,
    at: instantSchema,
    lat: z.number(),
    lng: z.number(),
    altitudeM: z.number().nullable(),
  })
  .meta({ id: 'RecordedPing' });
export type RecordedPing = z.infer<typeof recordedPingSchema>;

export const recordedPingPageSchema = createPageSchema(recordedPingSchema, 'RecordedPingPage');
