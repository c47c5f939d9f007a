import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { receiveChatUpdate } from '@/entities/message';
import { setChatMute, type Chat } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { ActionSheet, showToast } from '@/shared/ui';

interface ChatOptionsSheetProps {
  chat: Chat;
  isOpen: boolean;
  onClose(): void;
}

export function ChatOptionsSheet({ chat, isOpen, onClose }: ChatOptionsSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();

  function openEvent(): void {
    navigation.navigate('EventDetail', { eventId: chat.eventId }, { pop: true });
  }

  async function saveMute(isMuted: boolean): Promise<void> {
    try {
      await setChatMute(chat.id, { isMuted });
      receiveChatUpdate({ chatId: chat.id, isMuted });
      showToast(t(isMuted ? 'options.muted' : 'options.unmuted'), { tone: 'success' });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <ActionSheet
      title={t('options.title')}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        { label: t('options.eventDetails'), icon: CalendarDays, onPress: openEvent },
        chat.isMuted
          ? { label: t('options.unmute'), icon: Bell, onPress: () => void saveMute(false) }
          : {
              label: t('options.mute'),
              description: t('options.muteDescription'),
              icon: BellOff,
              onPress: () => void saveMute(true),
            },
      ]}
    />
  );
}
