import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ChatsTabPage(): ReactNode {
  return <Text className="p-4 text-primary">ChatsTabPage</Text>;
}
