import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton, Skeleton } from '@/shared/ui';

export function ExpensesSkeleton(): ReactNode {
  return (
    <View className="gap-2 px-4">
      <Skeleton shape="card" height={118} />
      <Skeleton width={96} height={18} className="mt-4" />
      <ListSkeleton rowCount={3} leadingShape="circle" leadingSize={32} />
      <Skeleton width={72} height={18} className="mt-3" />
      <ListSkeleton rowCount={4} />
    </View>
  );
}
