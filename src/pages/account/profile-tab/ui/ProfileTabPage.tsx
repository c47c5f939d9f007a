import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ProfileTabPage(): ReactNode {
  return <Text className="p-4 text-primary">ProfileTabPage</Text>;
}
