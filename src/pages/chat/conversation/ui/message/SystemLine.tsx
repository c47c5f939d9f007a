import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SystemMessage, SystemPayload } from '@/shared/api';
import type { IconComponent } from '@/shared/ui';

import { useSystemMessageText } from '../../model/use-system-message-text';
import { IconCaption } from '../IconCaption';

const ICONS_BY_TYPE: Partial<Record<SystemPayload['type'], IconComponent>> = {
  participantJoined: UserPlus,
  participantRemoved: UserMinus,
  participantReadmitted: UserPlus,
  participantPromoted: UserCog,
  participantDemoted: UserCog,
  eventHandedOver: UserCog,
  eventCancelled: CalendarX,
  eventEnded: Flag,
  eventUpdated: CalendarCog,
  expenseAdded: ReceiptText,
  expenseUpdated: ReceiptText,
  expenseDeleted: ReceiptText,
  expenseRestored: ReceiptText,
  expensesImported: ReceiptText,
  expenseRepeated: Repeat,
  recurrenceStopped: Repeat,
  guestClaimed: UserPlus,
  sosRaised: Siren,
  sosResponded: Navigation,
  sosResolved: ShieldCheck,
};

export function SystemLine({ message }: { message: SystemMessage }): ReactNode {
  const getText = useSystemMessageText();

  return (
    <View className="px-5 pb-0.5 pt-2.5">
      <IconCaption
        icon={ICONS_BY_TYPE[message.payload.type] ?? Info}
        text={getText(message)}
        color={message.payload.type === 'sosRaised' ? 'danger' : undefined}
      />
    </View>
  );
}
