import { useTranslation } from 'react-i18next';

import { describeSystemMessage } from '@/entities/message';
import type { SystemMessage } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';

import { usePersonLookup } from './chat-context';

/** Returns a function that words a system message with the names of the chat's participants. */
export function useSystemMessageText(): (
  message: SystemMessage,
  laterJoinCount?: number,
) => string {
  const { t } = useTranslation('chat');
  const currentUserId = useCurrentUserId();
  const getPerson = usePersonLookup();

  return (message, laterJoinCount) => {
    const getName = (userId: string): string =>
      userId === currentUserId && userId === message.senderId
        ? t('you')
        : getPerson(userId).displayName;
    return laterJoinCount
      ? t('system.participantsJoined', { name: getName(message.senderId), count: laterJoinCount })
      : describeSystemMessage(message, getName);
  };
}
