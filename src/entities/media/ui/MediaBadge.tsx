import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconComponent } from '@/shared/ui';

interface MediaBadgeProps {
  text: string;
  icon?: IconComponent;
  /** The position within the picture. */
  className: string;
}

/** A label over a picture. */
export function MediaBadge({ text, icon, className }: MediaBadgeProps): ReactNode {
  return (
    <View
      className={`absolute flex-row items-center gap-1 rounded-full bg-scrim/60 px-2 py-1 ${className}`}
    >
      {icon && <Icon icon={icon} size={13} color="on-media" />}
      <Text variant="micro" color="on-media" isTabular>
        {text}
      </Text>
    </View>
  );
}
