import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readMarkerOperation } from '@/entities/message';
import { createMuteAction } from '@/features/mute-chat';
import type { Chat } from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import { outbox } from '@/shared/outbox';
import { ActionSheet } from '@/shared/ui';

import { useChatSummary } from '../model/use-chat-summary';

/** The menu of a long press on a chat. */
export function ChatMenu({ chat, onClose }: { chat: Chat; onClose(): void }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { title } = useChatSummary(chat);

  function markRead(): void {
    outbox
      .enqueue(readMarkerOperation, { chatId: chat.id, sequence: chat.lastSequence })
      .catch(showErrorToast);
  }

  return (
    <ActionSheet
      isOpen
      title={title}
      onClose={onClose}
      actions={[
        chat.unreadCount > 0 && { label: t('list.markRead'), icon: CheckCheck, onPress: markRead },
        createMuteAction(chat),
        {
          label: t('options.eventDetails'),
          icon: CalendarDays,
          onPress: () => navigation.navigate('EventDetail', { eventId: chat.eventId }),
        },
      ]}
    />
  );
}
