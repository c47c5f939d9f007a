import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/shared/config';
import { Icon, Text, type IconComponent } from '@/shared/ui';

interface IconCaptionProps {
  icon: IconComponent;
  text: string;
  color?: ColorToken;
}

/** A centred line between messages. */
export function IconCaption({
  icon,
  text,
  color = 'foreground-muted',
}: IconCaptionProps): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={icon} size={14} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
