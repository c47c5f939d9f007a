import type { CallerName } from './fixture.ts';

/** For each kind of caller: `allowed`, or the status of the refusal. */
export type AccessRow = Record<'signedOut' | CallerName, 'allowed' | 401 | 403 | 404 | 409 | 422>;

export const ANYONE: AccessRow = {
  signedOut: 'allowed',
  incompleteProfile: 'allowed',
  nonParticipant: 'allowed',
  removedMember: 'allowed',
  member: 'allowed',
  coOrganiser: 'allowed',
  organiser: 'allowed',
  staff: 'allowed',
};

export const ANY_SESSION: AccessRow = { ...ANYONE, signedOut: 401 };

export const ANY_PROFILE: AccessRow = { ...ANY_SESSION, incompleteProfile: 403 };

/** Anyone else gets 404, which does not reveal that the event exists. */
export const PARTICIPANTS: AccessRow = {
  ...ANY_PROFILE,
  nonParticipant: 404,
  removedMember: 404,
  staff: 404,
};

export const ORGANISERS: AccessRow = { ...PARTICIPANTS, member: 403 };

export const ORGANISER_ONLY: AccessRow = { ...ORGANISERS, coOrganiser: 403 };

export const MEMBER_OR_ORGANISER: AccessRow = { ...PARTICIPANTS, coOrganiser: 403 };

/** For what belongs to `member`, and what no role can change for them. */
export const MEMBER_ONLY: AccessRow = { ...PARTICIPANTS, coOrganiser: 403, organiser: 403 };

/** For what belongs to `member`, and what nobody else can see. */
export const PRIVATE_TO_MEMBER: AccessRow = {
  ...PARTICIPANTS,
  incompleteProfile: 404,
  coOrganiser: 404,
  organiser: 404,
};

export const STAFF_ONLY: AccessRow = {
  ...ANY_PROFILE,
  nonParticipant: 403,
  removedMember: 403,
  member: 403,
  coOrganiser: 403,
  organiser: 403,
};
