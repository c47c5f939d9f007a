import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from '../theme/font-scale';

interface BottomBarProps {
  children: ReactNode;
  /** Layout only. The children are stacked unless this has `flex-row`. */
  className?: string;
}

/** Holds a screen's main action or composer. Pass it as the Screen's `footer`. */
export function BottomBar({ children, className = '' }: BottomBarProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className={`gap-2.5 px-4 py-3 ${className}`}>
        <FontScaleLimit>{children}</FontScaleLimit>
      </View>
    </View>
  );
}
