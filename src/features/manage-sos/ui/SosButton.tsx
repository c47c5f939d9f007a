import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Event } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import { triggerHaptic } from '@/shared/lib/haptics';
import { confirmAction, showToast, Text, useThemeColors } from '@/shared/ui';

import { openSosSheet } from '../model/alert-store';
import { EMERGENCY_NUMBER } from '../model/emergency-links';
import { queueSos } from '../model/sos-actions';
import { useSosAlerts } from '../model/use-sos-alerts';

const HOLD_DURATION_MS = 2000;
/** Lets a cold or shaking finger drift without cancelling the hold. */
const MAX_FINGER_DRIFT = 60;
/** The ring shows the remaining time, so it also runs under Reduce Motion. */
const HOLD_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const BUTTON_SIZE = 68;
/** Larger than the button, so that it shows around the thumb. */
const RING_SIZE = 98;
const RING_PROPS = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 44, strokeWidth: 8, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING_PROPS.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function SosButton({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('sos');
  const colors = useThemeColors();
  const ownAlert = useSosAlerts().find(({ isOwn, eventId }) => isOwn && eventId === event.id);
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));
  const ringStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get() * 20) }));

  function raiseAlert(): void {
    triggerHaptic('error');
    queueSos(event).catch(() =>
      showToast(t('saveFailed', { number: EMERGENCY_NUMBER }), { tone: 'error' }),
    );
  }

  async function confirmAlert(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('button.confirmTitle'),
      message: t('button.confirmMessage'),
      confirmLabel: t('button.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) raiseAlert();
  }

  const gesture = Gesture.LongPress()
    .withTestId('sos-hold')
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_DRIFT)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      triggerHaptic('impact');
      progress.set(withTiming(1, HOLD_ANIMATION));
    })
    .onStart(() => {
      progress.set(0);
      raiseAlert();
    })
    .onFinalize((_, isComplete) => {
      progress.set(withTiming(0, { duration: 150 }));
      if (isComplete) return;
      if (ownAlert) openSosSheet(ownAlert.id);
      else showToast(t('button.hint'));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('button.label')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={confirmAlert}
        onAccessibilityTap={confirmAlert}
        style={{
          width: BUTTON_SIZE,
          height: BUTTON_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Animated.View
          pointerEvents="none"
          style={[{ position: 'absolute', transform: [{ rotate: '-90deg' }] }, ringStyle]}
        >
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING_PROPS} stroke={colors.danger} opacity={0.2} />
            <AnimatedCircle
              {...RING_PROPS}
              stroke={colors.danger}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH, RING_LENGTH]}
              animatedProps={ringProps}
            />
          </Svg>
        </Animated.View>
        <View
          className="h-full w-full items-center justify-center rounded-full border-[3px] border-card bg-danger"
          style={SHADOWS.floating}
        >
          <Text variant="control" weight="bold" color="on-danger" allowFontScaling={false}>
            {t('name')}
          </Text>
          <Text variant="micro" color="on-danger" allowFontScaling={false}>
            {t(ownAlert ? 'button.active' : 'button.hold')}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
