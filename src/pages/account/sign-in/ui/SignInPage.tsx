import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function SignInPage(): ReactNode {
  return <Text className="p-4 text-primary">SignInPage</Text>;
}
