import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ExpensesTabPage(): ReactNode {
  return <Text className="p-4 text-primary">ExpensesTabPage</Text>;
}
