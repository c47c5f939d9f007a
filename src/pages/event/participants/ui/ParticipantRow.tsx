import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeFee,
  FeeBadge,
  formatParticipantName,
  getFee,
  getRoleLabel,
  ParticipantAvatar,
} from '@/entities/participant';
import type { Event, Participant } from '@/shared/api';
import { ListRow } from '@/shared/ui';

import { listAvailableActions } from '../model/available-actions';

interface ParticipantRowProps {
  event: Event;
  participant: Participant;
  onOpenMenu(): void;
}

export function ParticipantRow({ event, participant, onOpenMenu }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation('event');
  const fee = getFee(event, participant);
  const hasActions = listAvailableActions(event, participant).length > 0;
  const removalLabel = t(participant.hasLeft ? 'participants.left' : 'participants.removed');
  const label = participant.status === 'active' ? getRoleLabel(participant.role) : removalLabel;

  return (
    <ListRow
      title={formatParticipantName(participant)}
      subtitle={fee ? `${label}\n${describeFee(fee)}` : label}
      leading={<ParticipantAvatar participant={participant} />}
      trailing={fee && <FeeBadge fee={fee} />}
      hasChevron={hasActions}
      onPress={hasActions ? onOpenMenu : undefined}
    />
  );
}
