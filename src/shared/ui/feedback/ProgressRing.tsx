import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '../theme/color-scheme';
import { convertToPercent, getProgressAccessibilityProps, type ProgressProps } from './progress';

const STROKE_WIDTH = 3;

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Centred in the ring, such as a cancel button. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  color = 'primary',
  size = 52,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useThemeColors();
  const percent = convertToPercent(progress);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View {...getProgressAccessibilityProps(label, percent)} className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circleProps} opacity={0.25} />
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - percent / 100)}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
