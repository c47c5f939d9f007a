import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses the Skeletons inside it. Reanimated skips the animation under Reduce Motion. */
export function LoadingState({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[{ flexGrow: 1, flexShrink: 1, overflow: 'hidden' }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
