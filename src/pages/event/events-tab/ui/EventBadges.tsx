import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/entities/message';
import type { EventListItem } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Badge } from '@/shared/ui';

/** The user's open balances and unread count. It renders nothing if there are none. */
export function EventBadges({ event }: { event: EventListItem }): ReactNode {
  const { t } = useTranslation('event');
  const unreadCount = useUnreadCount(event.id);
  const openBalances = event.balances.filter((balance) => balance.amountMinor !== 0);
  if (openBalances.length === 0 && unreadCount === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {openBalances.map(({ amountMinor, currency }) => (
        <Badge
          key={currency}
          tone={amountMinor > 0 ? 'primary' : 'warning'}
          label={t(amountMinor > 0 ? 'list.owed' : 'list.owe', {
            amount: formatMoney(Math.abs(amountMinor), currency),
          })}
        />
      ))}
      {unreadCount > 0 && (
        <Badge icon={MessageCircle} label={t('list.unread', { count: unreadCount })} />
      )}
    </View>
  );
}
