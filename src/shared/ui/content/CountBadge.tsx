import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Grey instead of the accent colour. */
  isMuted?: boolean;
}

/** An unread count. It renders nothing for 0. */
export function CountBadge({ count, isMuted }: CountBadgeProps): ReactNode {
  if (count <= 0) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${isMuted ? 'bg-foreground-muted' : 'bg-primary'}`}
    >
      <Text variant="micro" weight="bold" color={isMuted ? 'background' : 'on-primary'} isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
