import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListPinnedMessages, type Chat } from '@/shared/api';
import { FontScaleLimit, Icon, Text, Touchable } from '@/shared/ui';

import { useSystemMessageText } from '../model/use-system-message-text';

/** Shows the newest pinned message. Only an unresolved SOS is pinned, so it leads to the map. */
export function PinnedMessageBar({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const getText = useSystemMessageText();
  const messages = useListPinnedMessages(chat.id).data?.items ?? [];
  const [message] = messages;

  if (message?.kind !== 'system') return null;
  return (
    <FontScaleLimit>
      <Touchable
        onPress={() =>
          navigation.navigate('LiveMap', { eventId: chat.eventId, userId: message.senderId })
        }
        className="min-h-11 flex-row items-center gap-2.5 bg-danger-soft px-4 py-2"
      >
        <Icon icon={Pin} size={18} color="danger" />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" color="danger">
            {t('conversation.pinned', { count: messages.length })}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {getText(message)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="danger" />
      </Touchable>
    </FontScaleLimit>
  );
}
