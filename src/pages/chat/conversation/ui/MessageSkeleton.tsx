import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/ui';

const BUBBLES = [
  { isOwn: false, width: '56%', height: 54 },
  { isOwn: true, width: '64%', height: 36 },
  { isOwn: false, width: '72%', height: 74 },
  { isOwn: false, width: '44%', height: 54 },
  { isOwn: true, width: '48%', height: 36 },
] as const;

export function MessageSkeleton(): ReactNode {
  return (
    <View className="grow justify-end gap-2.5 p-3">
      {BUBBLES.map(({ isOwn, width, height }) => (
        <View key={width} className={`flex-row items-end gap-2 ${isOwn ? 'justify-end' : ''}`}>
          {!isOwn && <Skeleton shape="circle" width={28} height={28} />}
          <Skeleton shape="card" width={width} height={height} />
        </View>
      ))}
    </View>
  );
}
