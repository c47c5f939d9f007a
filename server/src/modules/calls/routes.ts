import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  currentCallSchema,
  heartbeatSchema,
  joinedCallSchema,
  joinInputSchema,
  memberParamsSchema,
} from './schemas.ts';
import { getCurrentCall, joinCall, leaveCall, recordHeartbeat } from './service.ts';

export const callRoutes = [
  defineRoute({
    operationId: 'getCurrentCall',
    summary: "Get the event's call, if one is in progress",
    method: 'get',
    path: '/events/{id}/call',
    access: 'profile',
    params: idParamsSchema,
    response: currentCallSchema,
    handle: ({ context, caller, params }) => getCurrentCall(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'createCallMember',
    summary: "Join the event's call, and start it if none is in progress",
    method: 'post',
    path: '/events/{id}/call/members',
    access: 'profile',
    params: idParamsSchema,
    body: joinInputSchema,
    response: joinedCallSchema,
    handle: ({ context, caller, params, body }) => joinCall(context, caller, params.id, body.id),
  }),
  defineRoute({
    operationId: 'sendCallHeartbeat',
    summary: 'Stay in the call, and get its members and fresh ICE credentials',
    method: 'put',
    path: '/events/{id}/call/members/{memberId}',
    access: 'profile',
    params: memberParamsSchema,
    body: heartbeatSchema,
    response: joinedCallSchema,
    handle: ({ context, caller, params, body }) =>
      recordHeartbeat(context, caller.userId, params.id, { ...body, memberId: params.memberId }),
  }),
  defineRoute({
    operationId: 'deleteCallMember',
    summary: 'Leave the call, which ends with its last member',
    method: 'delete',
    path: '/events/{id}/call/members/{memberId}',
    access: 'profile',
    params: memberParamsSchema,
    handle: ({ context, caller, params }) =>
      leaveCall(context, caller.userId, params.id, params.memberId),
  }),
];
