import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/shared/ui';

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="mt-3 gap-3">
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
