import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

export function RequestBubble({ text }: { text: string }): ReactNode {
  return (
    <View className="ml-10 self-end rounded-card rounded-br bg-primary-soft px-3.5 py-2.5">
      <Text numberOfLines={5}>{text}</Text>
    </View>
  );
}
