import type { ReactNode } from 'react';

import type { ParticipantPreview } from '@/shared/api';
import { Avatar } from '@/shared/ui';

interface ParticipantAvatarProps {
  participant: ParticipantPreview;
  size?: number;
}

export function ParticipantAvatar({ participant, size }: ParticipantAvatarProps): ReactNode {
  return <Avatar {...participant} size={size} />;
}
