import { listAvailableActions } from './available-actions';

const PERMISSIONS = {
  member: [],
  coOrganiser: ['manageParticipants', 'managePayments'],
  organiser: ['manageParticipants', 'managePayments', 'changeRoles'],
};
const paid = { isPaid: true };

it.each([
  ['member', paid, {}, []],
  ['organiser', {}, {}, ['promote', 'handOver', 'remove']],
  ['organiser', {}, { role: 'coOrganiser' }, ['demote', 'handOver', 'remove']],
  ['organiser', paid, { role: 'organiser' }, []],
  ['organiser', {}, { role: 'guest', isPlaceholder: true }, ['shareClaimLink', 'remove']],
  ['coOrganiser', {}, {}, ['remove']],
  ['coOrganiser', {}, { role: 'coOrganiser' }, []],
  ['coOrganiser', {}, { status: 'removed' }, ['readmit']],
  ['coOrganiser', paid, {}, ['recordPayment', 'remove']],
  ['coOrganiser', paid, { paymentStatus: 'paid' }, ['recordPayment', 'refund']],
  ['coOrganiser', paid, { paymentStatus: 'paid', status: 'removed', hasLeft: true }, ['refund']],
  [
    'coOrganiser',
    { status: 'cancelled' },
    { paymentStatus: 'refundPending' },
    ['completeRefund', 'changeRefund'],
  ],
])(
  'offers a %s in the event %j for the participant %j: %j',
  (role, eventFields, fields, expectedActions) => {
    const event = { status: 'published', permissions: PERMISSIONS[role], ...eventFields };
    const participant = { role: 'member', status: 'active', paymentStatus: 'none', ...fields };

    expect(listAvailableActions(event, participant)).toEqual(expectedActions);
  },
);
