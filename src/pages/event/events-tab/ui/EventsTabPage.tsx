import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function EventsTabPage(): ReactNode {
  return <Text className="p-4 text-primary">EventsTabPage</Text>;
}
