import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/shared/ui';

const COLUMN_CLASS_NAMES = {
  equal: ['flex-1', 'flex-1'],
  dateTime: ['grow-[3] basis-40', 'grow basis-28'],
};

interface FieldRowProps {
  layout: keyof typeof COLUMN_CLASS_NAMES;
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or stacked at large text. */
export function FieldRow({ layout, children }: FieldRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View className="gap-3">{children}</View>;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (field, index) => (
        <View className={COLUMN_CLASS_NAMES[layout][index]}>{field}</View>
      ))}
    </View>
  );
}
