import { useTranslation } from 'react-i18next';

import { describeSystemMessage } from '@/entities/message';
import type { SystemMessage } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';

import { usePersonLookup } from './chat-context';

const NAMED_JOIN_COUNT = 2;

/** Returns a function that words a system message with the names of the chat's participants. */
export function useSystemMessageText(): (
  message: SystemMessage,
  joinedUserIds?: string[],
) => string {
  const { t } = useTranslation('chat');
  const currentUserId = useCurrentUserId();
  const getPerson = usePersonLookup();

  function describeJoins(userIds: string[]): string {
    const names = userIds.slice(0, NAMED_JOIN_COUNT).map((userId) => getPerson(userId).displayName);
    return t('system.participantsJoined', {
      names: names.join(', '),
      count: userIds.length - names.length,
    });
  }

  return (message, joinedUserIds) =>
    joinedUserIds
      ? describeJoins(joinedUserIds)
      : describeSystemMessage(message, (userId) =>
          userId === currentUserId && userId === message.senderId
            ? t('you')
            : getPerson(userId).displayName,
        );
}
