import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { participantSchema } from '../participants/index.ts';
import { acceptClaim, previewClaim } from './claim-service.ts';
import {
  claimLinkSchema,
  claimParamsSchema,
  claimPreviewSchema,
  guestInputSchema,
  guestParamsSchema,
} from './schemas.ts';
import { addGuest, getClaimLink } from './service.ts';

export const guestRoutes = [
  defineRoute({
    operationId: 'addGuest',
    summary: 'Add someone without the app by name, as the organiser',
    method: 'post',
    path: '/events/{id}/guests',
    access: 'profile',
    params: idParamsSchema,
    body: guestInputSchema,
    handle: ({ context, caller, params, body }) =>
      addGuest(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'getClaimLink',
    summary: "Get a guest's single-use claim link, as the organiser",
    method: 'get',
    path: '/events/{id}/guests/{userId}/claim-link',
    access: 'profile',
    params: guestParamsSchema,
    response: claimLinkSchema,
    handle: ({ context, caller, params }) =>
      getClaimLink(context, caller.userId, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'previewClaim',
    summary: 'Get the guest and the balances that a claim link would transfer',
    method: 'get',
    path: '/claims/{token}',
    access: 'profile',
    params: claimParamsSchema,
    response: claimPreviewSchema,
    handle: ({ context, params }) => previewClaim(context, params.token),
  }),
  defineRoute({
    operationId: 'acceptClaim',
    summary: "Take over a guest's participation, expenses and settlements",
    method: 'post',
    path: '/claims/{token}/accept',
    access: 'profile',
    params: claimParamsSchema,
    response: participantSchema,
    handle: ({ context, caller, params }) => acceptClaim(context, caller.userId, params.token),
  }),
];
