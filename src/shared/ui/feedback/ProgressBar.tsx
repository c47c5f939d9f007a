import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '../theme/color-scheme';
import { convertToPercent, getProgressAccessibilityProps, type ProgressProps } from './progress';

export function ProgressBar({ progress, label, color = 'primary' }: ProgressProps): ReactNode {
  const colors = useThemeColors();
  const percent = convertToPercent(progress);

  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
