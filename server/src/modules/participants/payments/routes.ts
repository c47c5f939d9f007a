import { defineRoute } from '../../../http/define-route.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { participantParamsSchema } from '../schemas.ts';
import {
  feeTotalsSchema,
  formerPaymentPageSchema,
  paymentInputSchema,
  refundInputSchema,
} from './schemas.ts';
import {
  getFeeTotals,
  listFormerPayments,
  recordPayment,
  recordRefund,
  withdrawRefund,
} from './service.ts';

export const paymentRoutes = [
  defineRoute({
    operationId: 'getFeeTotals',
    summary: 'Get the collected and outstanding entry fees of an event',
    method: 'get',
    path: '/events/{id}/fee-totals',
    access: 'profile',
    params: idParamsSchema,
    response: feeTotalsSchema,
    handle: ({ context, caller, params }) => getFeeTotals(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'recordPayment',
    summary: 'Record the entry fee that a participant has paid',
    method: 'put',
    path: '/events/{id}/participants/{userId}/payment',
    access: 'profile',
    params: participantParamsSchema,
    body: paymentInputSchema,
    handle: ({ context, caller, params, body }) =>
      recordPayment(context, caller.userId, params, body),
  }),
  defineRoute({
    operationId: 'recordRefund',
    summary: 'Start or complete a refund. Completing it removes the participant.',
    method: 'put',
    path: '/events/{id}/participants/{userId}/refund',
    access: 'profile',
    params: participantParamsSchema,
    body: refundInputSchema,
    handle: ({ context, caller, params, body }) =>
      recordRefund(context, caller.userId, params, body),
  }),
  defineRoute({
    operationId: 'withdrawRefund',
    summary: 'Withdraw a pending refund',
    method: 'delete',
    path: '/events/{id}/participants/{userId}/refund',
    access: 'profile',
    params: participantParamsSchema,
    handle: ({ context, caller, params }) => withdrawRefund(context, caller.userId, params),
  }),
  defineRoute({
    operationId: 'listFormerPayments',
    summary: "List the caller's entry fees and refunds in events that they are no longer part of",
    method: 'get',
    path: '/me/former-payments',
    access: 'profile',
    query: pageQuerySchema,
    response: formerPaymentPageSchema,
    handle: ({ context, caller, query }) => listFormerPayments(context, caller.userId, query),
  }),
];
