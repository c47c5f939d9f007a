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
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 ${className}`}
    >
      <Text role="heading" variant="section" className="max-w-full">
        {title}
      </Text>
      {action && <InlineAction {...action} />}
    </View>
  );
}
