import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends PressableProps {
  /** NativeWind drops a style function, so only style objects are accepted. */
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with press feedback. Its default role is `button`. */
export function Touchable({ className = '', ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable role="button" {...pressableProps} className={`active:opacity-60 ${className}`} />
  );
}
