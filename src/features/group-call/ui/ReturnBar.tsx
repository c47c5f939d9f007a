import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/shared/ui';

import { getCallSession, openCall } from '../model/call-actions';
import { useCallStore, type ActiveCall } from '../model/call-store';
import { useCallTimer } from '../model/use-call-timer';

const TEXT_PROPS = {
  variant: 'label',
  color: 'on-primary',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

function ActiveCallBar({ activeCall }: { activeCall: ActiveCall }): ReactNode {
  const { t } = useTranslation('call');
  const { eventId, call, isMuted, isReconnecting } = activeCall;
  const timerText = useCallTimer(call);

  return (
    <View className="mx-4 mb-1 flex-row rounded-full bg-primary pr-1.5">
      <Touchable
        aria-label={t('return')}
        onPress={() => void openCall(eventId)}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-4"
      >
        <Icon icon={PhoneCall} size={16} color="on-primary" />
        <Text {...TEXT_PROPS} weight="bold" isTabular>
          {isReconnecting ? t('reconnecting') : (timerText ?? t('joining'))}
        </Text>
        <Text {...TEXT_PROPS} className="flex-1">
          {call?.eventTitle}
        </Text>
      </Touchable>
      <IconButton
        icon={isMuted ? MicOff : Mic}
        color="on-primary"
        label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
        onPress={() => getCallSession()?.setMuted(!isMuted)}
      />
      <IconButton
        icon={PhoneOff}
        color="on-primary"
        label={t('controls.leaveLabel')}
        onPress={() => getCallSession()?.leave()}
      />
    </View>
  );
}

/** Shows the phone's call on every screen except its own. */
export function ReturnBar(): ReactNode {
  const { activeCall, visibleEventId } = useCallStore();
  if (!activeCall || activeCall.eventId === visibleEventId) return null;
  return <ActiveCallBar activeCall={activeCall} />;
}
