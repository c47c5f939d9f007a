import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '../controls/Button';
import { InlineAction } from '../controls/InlineAction';
import { Text } from '../primitives/Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  /** Layout only. The header has no margins of its own. */
  className?: string;
}

export function SectionHeader({ title, action, className = '' }: SectionHeaderProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action && <InlineAction {...action} />}
    </View>
  );
}
