import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, IconTile, Text, useIsLargeText, type IconComponent } from '@/shared/ui';

interface StepHeadingProps {
  icon: IconComponent;
  title: string;
  children: ReactNode;
}

/** Stays small at large text, because it shares the screen with a field and the keyboard. */
export function StepHeading({ icon, title, children }: StepHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View className="mb-1 gap-4">
      {!isLargeText && <IconTile icon={icon} size={52} />}
      <View className="gap-0.5">
        <FontScaleLimit>
          <Text role="heading" variant={isLargeText ? 'title' : 'display'} className="mb-1.5">
            {title}
          </Text>
          {children}
        </FontScaleLimit>
      </View>
    </View>
  );
}
