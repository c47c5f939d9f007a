import { randomUUID } from 'node:crypto';

import { ANY_PROFILE, ANY_SESSION, PARTICIPANTS } from '../access-rows.ts';
import type { Example } from '../example.ts';
import { MUNICH } from './geo.ts';

export const accountExamples: Example[] = [
  { operationId: 'getMe', access: ANY_SESSION },
  {
    operationId: 'updateMe',
    access: ANY_SESSION,
    prepareInput: () => ({ body: { displayName: 'Mira', homeCity: 'Munich', homePlace: MUNICH } }),
  },
  { operationId: 'exportAccount', access: ANY_SESSION },
  {
    operationId: 'deleteAccount',
    // An organiser hands the event over before leaving.
    access: { ...ANY_SESSION, organiser: 409 },
    callerName: 'member',
    consumesFixture: true,
  },
  { operationId: 'listBlockedUsers', access: ANY_PROFILE },
  {
    operationId: 'blockUser',
    // A removed member can still block someone from the event.
    access: { ...PARTICIPANTS, removedMember: 'allowed' },
    prepareInput: ({ otherMember }) => ({ params: { userId: otherMember.id } }),
  },
  {
    operationId: 'unblockUser',
    access: ANY_PROFILE,
    unscopedIds: ['params.userId'],
    prepareInput: ({ otherMember }) => ({ params: { userId: otherMember.id } }),
  },
  { operationId: 'getNotificationSettings', access: ANY_PROFILE },
  {
    operationId: 'updateNotificationSettings',
    access: ANY_PROFILE,
    prepareInput: () => ({ body: { messages: false } }),
  },
  {
    operationId: 'registerPushToken',
    access: ANY_SESSION,
    prepareInput: () => ({ body: { token: `token-${randomUUID()}`, platform: 'ios' } }),
  },
  { operationId: 'unregisterPushToken', access: ANY_SESSION },
];
