import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  decisionSchema,
  pendingRequestPageSchema,
  verificationInputSchema,
  verificationSchema,
} from './schemas.ts';
import {
  decideVerification,
  getVerification,
  listPendingVerifications,
  submitVerification,
} from './service.ts';

export const verificationRoutes = [
  defineRoute({
    operationId: 'getVerification',
    summary: "Get the caller's verification status and latest request",
    method: 'get',
    path: '/me/verification',
    access: 'profile',
    response: verificationSchema,
    handle: ({ context, caller }) => getVerification(context, caller.userId),
  }),
  defineRoute({
    operationId: 'submitVerification',
    summary: 'Request verification as an organiser',
    method: 'post',
    path: '/me/verification',
    access: 'profile',
    body: verificationInputSchema,
    response: verificationSchema,
    handle: ({ context, caller, body }) => submitVerification(context, caller.userId, body),
  }),
  defineRoute({
    operationId: 'listPendingVerifications',
    summary: 'List the undecided verification requests, oldest first',
    method: 'get',
    path: '/staff/verification-requests',
    access: 'staff',
    query: pageQuerySchema,
    response: pendingRequestPageSchema,
    handle: ({ context, query }) => listPendingVerifications(context, query),
  }),
  defineRoute({
    operationId: 'decideVerification',
    summary: 'Approve or reject a verification request, and delete its ID document',
    method: 'post',
    path: '/staff/verification-requests/{id}/decision',
    access: 'staff',
    params: idParamsSchema,
    body: decisionSchema,
    handle: ({ context, caller, params, body }) =>
      decideVerification(context, caller.userId, params.id, body),
  }),
];
