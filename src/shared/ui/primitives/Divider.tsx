import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Divider({ className = '' }: { className?: string }): ReactNode {
  return <View className={`h-px bg-border ${className}`} />;
}
