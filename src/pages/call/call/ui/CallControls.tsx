import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCallSession, type ActiveCall } from '@/features/group-call';
import { triggerHaptic } from '@/shared/lib/haptics';
import { BottomBar, Icon, Text, Touchable, type IconComponent } from '@/shared/ui';

const VARIANTS = {
  off: { className: 'bg-surface', color: 'foreground' },
  on: { className: 'bg-inverse', color: 'on-inverse' },
  danger: { className: 'bg-danger', color: 'on-danger' },
} as const;

interface ControlProps extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked' | 'aria-label'
> {
  icon: IconComponent;
  label: string;
  variant: keyof typeof VARIANTS;
  onPress(): void;
}

function Control({
  icon,
  label,
  variant,
  onPress,
  ...accessibilityProps
}: ControlProps): ReactNode {
  const { className, color } = VARIANTS[variant];

  function handlePress(): void {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      {...accessibilityProps}
      onPress={handlePress}
      className="max-w-28 flex-1 items-center gap-1.5 pt-1"
    >
      <View className={`h-16 w-16 items-center justify-center rounded-full ${className}`}>
        <Icon icon={icon} size={26} color={color} />
      </View>
      <Text variant="label" weight="medium" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CallControls({ activeCall }: { activeCall: ActiveCall }): ReactNode {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const { isMuted, isSpeakerOn } = activeCall;

  function leaveCall(): void {
    navigation.goBack();
    getCallSession()?.leave();
  }

  return (
    <BottomBar className="flex-row justify-center">
      <Control
        icon={isMuted ? MicOff : Mic}
        label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
        variant={isMuted ? 'on' : 'off'}
        onPress={() => getCallSession()?.setMuted(!isMuted)}
      />
      <Control
        role="switch"
        aria-checked={isSpeakerOn}
        icon={Volume2}
        label={t('controls.speaker')}
        variant={isSpeakerOn ? 'on' : 'off'}
        onPress={() => getCallSession()?.setSpeakerOn(!isSpeakerOn)}
      />
      <Control
        aria-label={t('controls.leaveLabel')}
        icon={PhoneOff}
        label={t('controls.leave')}
        variant="danger"
        onPress={leaveCall}
      />
    </BottomBar>
  );
}
