import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SHADOWS } from '../../config';
import { Touchable } from '../primitives/Touchable';

const THUMB_TRAVEL = 20;

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View
      className={`w-[51px] flex-row rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-foreground-subtle/50'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[27px] w-[27px] rounded-full bg-on-media" style={SHADOWS.control} />
      </Animated.View>
    </View>
  );
}

/** A switch alone: only screen readers get `label`. SwitchRow shows it. */
export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 justify-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}
