import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

interface StopNumberProps {
  number: number;
  isMuted?: boolean;
}

export function StopNumber({ number, isMuted = false }: StopNumberProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${isMuted ? 'h-5 w-5 bg-card' : 'h-[26px] w-[26px] bg-primary'}`}
    >
      <Text
        variant={isMuted ? 'micro' : 'label'}
        weight="bold"
        color={isMuted ? 'primary' : 'on-primary'}
        maxFontSizeMultiplier={1.1}
      >
        {number}
      </Text>
    </View>
  );
}
