import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/schemas.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';

export const memberParamsSchema = z.object({ id: idSchema, memberId: idSchema });

export const joinInputSchema = z
  .object({ id: idSchema.describe('The member id, which is new for each join') })
  .meta({ id: 'CallJoinInput' });

export const heartbeatSchema = z.object({ isMuted: z.boolean() }).meta({ id: 'CallHeartbeat' });

const callMemberSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    joinIndex: z.int().describe("The participant's join order in the event"),
    isMuted: z.boolean(),
  })
  .meta({ id: 'CallMember' });

const callSchema = z
  .object({
    eventTitle: z.string(),
    startedAt: instantSchema,
    revision: z.int().describe('Increases with each change of `members`'),
    members: z.array(callMemberSchema),
  })
  .meta({ id: 'Call' });
export type Call = z.infer<typeof callSchema>;

export const currentCallSchema = z
  .object({ call: callSchema.optional() })
  .meta({ id: 'CurrentCall' });

const iceServerSchema = z
  .object({
    urls: z.array(z.string()),
    username: z.string().optional(),
    credential: z.string().optional(),
  })
  .meta({ id: 'IceServer' });

const iceConfigurationSchema = z
  .object({ iceServers: z.array(iceServerSchema), iceTransportPolicy: z.enum(['all', 'relay']) })
  .meta({ id: 'IceConfiguration' });
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

export const joinedCallSchema = z
  .object({ call: callSchema, iceConfiguration: iceConfigurationSchema })
  .meta({ id: 'JoinedCall' });
export type JoinedCall = z.infer<typeof joinedCallSchema>;

const counterSchema = z.int().min(0).max(1_000_000);

const signalMessageSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.enum(['offer', 'answer']),
      offerNumber: counterSchema,
      sdp: z.string().max(20_000),
    }),
    z.object({
      type: z.literal('candidate'),
      offerNumber: counterSchema,
      candidate: z.string().max(1000),
    }),
    z.object({
      type: z.literal('restartRequest'),
      offerNumber: counterSchema.optional().describe('The latest offer that the sender received'),
    }),
  ])
  .meta({ id: 'CallSignalMessage' });

const callSignalSchema = z
  .object({
    eventId: idSchema,
    fromMemberId: idSchema,
    toMemberId: idSchema,
    connectionNumber: counterSchema
      .optional()
      .describe('Increases each time the offerer rebuilds the connection'),
    message: signalMessageSchema,
  })
  .meta({ id: 'CallSignal' });
export type CallSignal = z.infer<typeof callSignalSchema>;

export const callSignalSocketEvent: SocketEvent<CallSignal> = {
  name: 'call:signal',
  payload: callSignalSchema,
};
