import type { ReactNode } from 'react';

import type { Participant } from '@/shared/api';
import { ListRow } from '@/shared/ui';

import { formatParticipantName, getRoleLabel } from '../lib/participant-text';
import { ParticipantAvatar } from './ParticipantAvatar';

interface ParticipantRowProps {
  participant: Participant;
  trailing?: ReactNode;
}

export function ParticipantRow({ participant, trailing }: ParticipantRowProps): ReactNode {
  return (
    <ListRow
      title={formatParticipantName(participant)}
      subtitle={getRoleLabel(participant.role)}
      leading={<ParticipantAvatar participant={participant} />}
      trailing={trailing}
    />
  );
}
