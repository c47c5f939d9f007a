import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { SOFT_TONES, type Tone } from '../theme/tones';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { className, color } = SOFT_TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-control ${className}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
