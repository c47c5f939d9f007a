import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeFee,
  FeeBadge,
  formatParticipantName,
  getFee,
  getRoleLabel,
  isFeeOutstanding,
} from '@/entities/participant';
import type { Event, Participant } from '@/shared/api';
import { Avatar, ListRow, useIsLargeText } from '@/shared/ui';

import { listAvailableActions } from '../model/available-actions';
import { MarkPaidButton } from './MarkPaidButton';

interface ParticipantRowProps {
  event: Event;
  participant: Participant;
  onOpenMenu(): void;
}

export function ParticipantRow({ event, participant, onOpenMenu }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation('event');
  const isLargeText = useIsLargeText();
  const fee = getFee(event, participant);
  const canMarkPaid = event.permissions.includes('managePayments') && isFeeOutstanding(fee);
  const hasActions = listAvailableActions(event, participant).length > 0;
  const hasWideDetail = canMarkPaid || participant.paymentStatus === 'refundPending';
  const removalLabel = t(participant.hasLeft ? 'participants.left' : 'participants.removed');
  const label = participant.status === 'active' ? getRoleLabel(participant.role) : removalLabel;

  // The button is a sibling of the row, because a screen reader cannot reach a nested button.
  return (
    <View
      className={`border-b border-border py-0.5 ${isLargeText ? '' : 'flex-row items-center gap-3'}`}
    >
      <ListRow
        title={formatParticipantName(participant)}
        subtitle={fee ? `${label} · ${describeFee(fee)}` : label}
        leading={<Avatar {...participant} />}
        detail={fee && !canMarkPaid && <FeeBadge fee={fee} />}
        hasChevron={hasActions && !hasWideDetail}
        onPress={hasActions ? onOpenMenu : undefined}
        className={isLargeText ? '' : 'flex-1'}
      />
      {canMarkPaid && (
        <View className={isLargeText ? 'pb-2' : ''}>
          <MarkPaidButton key={participant.userId} event={event} participant={participant} />
        </View>
      )}
    </View>
  );
}
