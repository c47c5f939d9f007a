import { defineRoute, type Route } from '../../http/define-route.ts';
import { pushTokenInputSchema } from './schemas.ts';
import { createPushService } from './service.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'registerPushToken',
    summary: "Send the caller's pushes to this device until the session ends",
    method: 'put',
    path: '/me/push-token',
    access: 'session',
    body: pushTokenInputSchema,
    handle: ({ context, caller, body }) =>
      createPushService(context).registerToken(caller.userId, {
        ...body,
        sessionId: caller.sessionId,
      }),
  }),
  defineRoute({
    operationId: 'unregisterPushToken',
    summary: "Stop the pushes to this session's device",
    method: 'delete',
    path: '/me/push-token',
    access: 'session',
    handle: ({ context, caller }) => createPushService(context).unregisterToken(caller.sessionId),
  }),
];
