import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getListChatsQueryKey, invalidateQueries, setChatMute, type Chat } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { ActionSheet, IconButton, showToast } from '@/shared/ui';

export function ChatOptionsButton({
  chat,
  onOpenEvent,
}: {
  chat: Chat;
  onOpenEvent(): void;
}): ReactNode {
  const { t } = useTranslation('chat');
  const [isOpen, setIsOpen] = useState(false);

  async function saveMute(isMuted: boolean): Promise<void> {
    try {
      await setChatMute(chat.id, { isMuted });
      showToast(t(isMuted ? 'options.muted' : 'options.unmuted'), { tone: 'success' });
      await invalidateQueries(getListChatsQueryKey());
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('options.title')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('options.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t('options.eventDetails'), icon: CalendarDays, onPress: onOpenEvent },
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
    </>
  );
}
