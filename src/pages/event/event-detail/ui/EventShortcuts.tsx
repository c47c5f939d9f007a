import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useUnreadCount } from '@/entities/message';
import type { Event } from '@/shared/api';
import { CountBadge, Icon, Text, Touchable, type ButtonAction } from '@/shared/ui';

/** Fits the longest label at the default text size. With larger text, the tiles wrap. */
const MIN_TILE_WIDTH = 66;

interface ShortcutProps extends Required<ButtonAction> {
  count?: number;
}

function Shortcut({ label, icon, onPress, count = 0 }: ShortcutProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={count > 0 ? t('tabs.labelWithBadge', { label, count }) : label}
      onPress={onPress}
      className="grow items-center gap-1 rounded-card bg-surface py-3"
      style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
    >
      <Icon icon={icon} size={22} color="primary" />
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <View className="absolute left-1/2 top-1 ml-1">
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function EventShortcuts({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const { id: eventId, chatId } = event;
  const unreadCount = useUnreadCount(eventId);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Shortcut
        label={t('detail.chat')}
        icon={MessageCircle}
        count={unreadCount}
        onPress={() => navigation.navigate('Chat', { chatId })}
      />
      <Shortcut
        label={t('detail.map')}
        icon={MapIcon}
        onPress={() => navigation.navigate('LiveMap', { eventId })}
      />
      <Shortcut
        label={t('detail.expenses')}
        icon={Wallet}
        onPress={() => navigation.navigate('Expenses', { eventId })}
      />
      <Shortcut
        label={t('detail.invite')}
        icon={UserPlus}
        onPress={() => navigation.navigate('Invite', { eventId })}
      />
    </View>
  );
}
