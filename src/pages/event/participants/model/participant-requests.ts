import {
  changeRole,
  getGetEventQueryKey,
  getGetFeeTotalsQueryKey,
  getListParticipantsQueryKey,
  invalidateQueries,
  readmitParticipant,
  recordRefund,
  removeParticipant,
  transferOwnership,
  withdrawRefund,
  type Event,
  type Participant,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatMoney } from '@/shared/lib/money';
import { runRequest } from '@/shared/lib/run-request';

const t = i18n.getFixedT(null, 'event', 'participants.actions');

const REQUESTS = {
  completeRefund: ({ eventId, userId, refundAmountMinor = 0 }) =>
    recordRefund(eventId, userId, { amountMinor: refundAmountMinor, status: 'refunded' }),
  withdrawRefund: ({ eventId, userId }) => withdrawRefund(eventId, userId),
  promote: ({ eventId, userId }) => changeRole(eventId, userId, { role: 'coOrganiser' }),
  demote: ({ eventId, userId }) => changeRole(eventId, userId, { role: 'member' }),
  transferOwnership: ({ eventId, userId }) => transferOwnership(eventId, userId),
  readmit: ({ eventId, userId }) => readmitParticipant(eventId, userId),
  remove: ({ eventId, userId }) => removeParticipant(eventId, userId),
} satisfies Record<string, (participant: Participant) => Promise<unknown>>;

export function invalidateParticipants(eventId: string): Promise<void> {
  return invalidateQueries(
    getListParticipantsQueryKey(eventId),
    getGetFeeTotalsQueryKey(eventId),
    getGetEventQueryKey(eventId),
  );
}

export function runParticipantRequest(
  name: keyof typeof REQUESTS,
  event: Event,
  participant: Participant,
): Promise<void> {
  const values = {
    name: participant.displayName,
    amount: formatMoney(participant.refundAmountMinor ?? 0, event.currency),
  };
  const needsConfirmation =
    name === 'completeRefund' || name === 'transferOwnership' || name === 'remove';
  // A refund does not remove the organiser, or someone who has already left.
  const isRemovable = participant.role !== 'organiser' && participant.status === 'active';

  return runRequest({
    confirmation: needsConfirmation
      ? {
          title: t(`${name}.title`, values),
          message: isRemovable ? t(`${name}.message`) : undefined,
          confirmLabel: t(`${name}.confirm`, values),
          isDestructive: name === 'remove',
        }
      : undefined,
    async send() {
      await REQUESTS[name](participant);
      void invalidateParticipants(event.id);
    },
    successMessage: t(`${name}.success`, values),
  });
}
