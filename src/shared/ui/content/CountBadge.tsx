import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. It renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count <= 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="micro" weight="bold" color="on-primary" isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
