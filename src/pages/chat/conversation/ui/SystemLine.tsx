import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Info from 'lucide-react-native/icons/info';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeSystemMessage } from '@/entities/message';
import type { SystemMessage, SystemPayload } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';
import type { IconComponent } from '@/shared/ui';

import { usePersonLookup } from '../model/chat-context';
import { IconCaption } from './IconCaption';

const ICONS_BY_TYPE: Partial<Record<SystemPayload['type'], IconComponent>> = {
  participantJoined: UserPlus,
  participantRemoved: UserMinus,
  eventUpdated: CalendarCog,
  expenseAdded: ReceiptText,
  expenseUpdated: ReceiptText,
  expenseDeleted: ReceiptText,
};

export function SystemLine({ message }: { message: SystemMessage }): ReactNode {
  const { t } = useTranslation('chat');
  const currentUserId = useCurrentUserId();
  const getPerson = usePersonLookup();
  const getName = (userId: string): string =>
    userId === currentUserId && userId === message.senderId
      ? t('you')
      : getPerson(userId).displayName;

  return (
    <View className="px-5 pb-0.5 pt-2.5">
      <IconCaption
        icon={ICONS_BY_TYPE[message.payload.type] ?? Info}
        text={describeSystemMessage(message, getName)}
      />
    </View>
  );
}
