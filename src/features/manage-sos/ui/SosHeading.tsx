import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { formatRecentTime } from '@/entities/location';
import { triggerHaptic } from '@/shared/lib/haptics';
import { Icon, Text, useIsLargeText } from '@/shared/ui';

import { getAlertTitle } from '../model/alert-text';
import type { SosAlert } from '../model/use-sos-alerts';

const PULSE_DURATION_MS = 900;
const PULSE_COUNT = 3;

const STYLES = {
  unsent: {
    icon: Clock,
    color: 'warning',
    iconColor: 'warning-soft',
    card: 'bg-warning-soft',
    disc: 'bg-warning',
  },
  sent: {
    icon: Siren,
    color: 'on-danger',
    iconColor: 'danger',
    card: 'bg-danger',
    disc: 'bg-on-danger',
  },
} as const;

/** The top of the alert's card. It pulses and vibrates each time the alert's status changes. */
export function SosHeading({ alert }: { alert: SosAlert }): ReactNode {
  const { t } = useTranslation('sos');
  const isLargeText = useIsLargeText();
  const title = getAlertTitle(alert);
  const { icon, color, iconColor, card, disc } = STYLES[alert.unsentEntry ? 'unsent' : 'sent'];
  const pulse = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - pulse.get()),
    transform: [{ scale: 1 + 0.6 * pulse.get() }],
  }));

  useEffect(() => {
    triggerHaptic('warning');
    pulse.set(0);
    pulse.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), PULSE_COUNT));
  }, [title, pulse]);

  return (
    <View className={`flex-row items-center gap-4 p-4 ${card}`}>
      {!isLargeText && (
        <View>
          <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
            <View className={`flex-1 rounded-full ${disc}`} />
          </Animated.View>
          <View className={`h-12 w-12 items-center justify-center rounded-full ${disc}`}>
            <Icon icon={icon} size={26} color={iconColor} />
          </View>
        </View>
      )}
      <View className="flex-1">
        <Text role="alert" variant="title" color={color}>
          {title}
        </Text>
        <Text variant="label" weight="medium" color={color} numberOfLines={2}>
          {`${t('raisedAt', { time: formatRecentTime(alert.at) })} · ${alert.eventTitle}`}
        </Text>
      </View>
    </View>
  );
}
