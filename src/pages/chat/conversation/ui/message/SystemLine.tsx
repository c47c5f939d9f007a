import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SystemMessage, SystemPayload } from '@/shared/api';
import { Touchable, type IconComponent } from '@/shared/ui';

import { ChatContext } from '../../model/chat-context';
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
  callStarted: Phone,
  callEnded: PhoneOff,
};

interface SystemLineProps {
  message: SystemMessage;
  laterJoinCount?: number;
}

export function SystemLine({ message, laterJoinCount }: SystemLineProps): ReactNode {
  const navigation = useNavigation();
  const { eventId } = use(ChatContext);
  const getText = useSystemMessageText();
  const { payload } = message;

  const caption = (
    <IconCaption
      icon={ICONS_BY_TYPE[payload.type] ?? Info}
      text={getText(message, laterJoinCount)}
      color={payload.type === 'sosRaised' ? 'danger' : undefined}
    />
  );

  if (!('expenseId' in payload)) return <View className="px-5 pb-0.5 pt-2.5">{caption}</View>;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ExpenseDetail', { eventId, expenseId: payload.expenseId })
      }
      className="min-h-11 justify-center px-5 pt-2"
    >
      {caption}
    </Touchable>
  );
}
