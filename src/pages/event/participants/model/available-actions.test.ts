import { listAvailableActions } from './available-actions';

const PERMISSIONS = {
  member: [],
  coOrganiser: ['editEvent', 'manageInvites'],
  organiser: ['manageParticipants', 'managePayments', 'changeRoles'],
};
const paid = { isPaid: true };

it.each([
  ['member', paid, {}, []],
  ['coOrganiser', paid, {}, []],
  ['organiser', {}, {}, ['promote', 'transferOwnership', 'remove']],
  ['organiser', {}, { role: 'coOrganiser' }, ['demote', 'transferOwnership', 'remove']],
  ['organiser', paid, { role: 'organiser' }, []],
  ['organiser', {}, { role: 'guest', isPlaceholder: true }, ['shareClaimLink', 'remove']],
  ['organiser', {}, { status: 'removed' }, ['readmit']],
  ['organiser', paid, {}, ['recordPayment', 'promote', 'transferOwnership', 'remove']],
  [
    'organiser',
    paid,
    { paymentStatus: 'paid' },
    ['changePayment', 'promote', 'transferOwnership', 'refund'],
  ],
  ['organiser', paid, { paymentStatus: 'paid', status: 'removed', hasLeft: true }, ['refund']],
  [
    'organiser',
    { status: 'cancelled' },
    { paymentStatus: 'refundPending' },
    ['completeRefund', 'changeRefund', 'promote', 'transferOwnership'],
  ],
])(
  'offers a %s in the event %j for the participant %j: %j',
  (role, eventFields, fields, expectedActions) => {
    const event = { status: 'published', permissions: PERMISSIONS[role], ...eventFields };
    const participant = { role: 'member', status: 'active', paymentStatus: 'none', ...fields };

    expect(listAvailableActions(event, participant)).toEqual(expectedActions);
  },
);
