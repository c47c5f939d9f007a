import { getFee, isFeeOutstanding, listActiveParticipants } from '@/entities/participant';
import type { Event, Participant } from '@/shared/api';
import { filterOptions } from '@/shared/ui';

export type FeeFilter = 'all' | 'unpaid' | 'refundPending';

/** `refundPending` includes removed participants, because they are still owed their refund. */
export function groupByFeeFilter(
  event: Event,
  participants: Participant[],
): Record<FeeFilter, Participant[]> {
  const activeParticipants = listActiveParticipants(participants);
  return {
    all: activeParticipants,
    unpaid: activeParticipants.filter((participant) =>
      isFeeOutstanding(getFee(event, participant)),
    ),
    refundPending: participants.filter(({ paymentStatus }) => paymentStatus === 'refundPending'),
  };
}

export function searchParticipants(participants: Participant[], text: string): Participant[] {
  const options = participants.map((participant) => ({
    label: participant.displayName,
    participant,
  }));
  return filterOptions(options, text).map((option) => option.participant);
}
