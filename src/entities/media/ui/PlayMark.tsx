import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/shared/ui';

/** A play symbol in the centre of its parent. */
export function PlayMark(): ReactNode {
  const color = useThemeColors()['on-media'];
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-scrim/60 pl-0.5">
        <Play size={22} color={color} fill={color} />
      </View>
    </View>
  );
}
