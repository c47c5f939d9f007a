import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../config';
import { useThemeColors } from '../theme/color-scheme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  /** For an icon that no text explains. Without it, screen readers skip the icon. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
  label,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  const hasLabel = label !== undefined;

  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!hasLabel}
    >
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
