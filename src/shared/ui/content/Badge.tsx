import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useThemeColors } from '../theme/color-scheme';
import { SOFT_TONES, SOLID_TONES, type Tone } from '../theme/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** A strong fill, for use on a cover or a photo. Solid `neutral` is a dark scrim. */
  isSolid?: boolean;
  icon?: IconComponent;
  /** A leading dot, as in "Live". */
  hasDot?: boolean;
}

/** A status pill. It is not pressable. */
export function Badge({ label, tone = 'neutral', isSolid, icon, hasDot }: BadgeProps): ReactNode {
  const colors = useThemeColors();
  const { className, color } = (isSolid ? SOLID_TONES : SOFT_TONES)[tone];

  // The outer row keeps the pill at its content's width inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className={`min-h-[26px] shrink flex-row items-center gap-1.5 rounded-[20px] px-2.5 py-1 ${className}`}
      >
        {hasDot && (
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
        )}
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="caption" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
