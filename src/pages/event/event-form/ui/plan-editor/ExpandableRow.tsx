import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider, Icon, ListRow, Touchable } from '@/shared/ui';

interface ExpandableRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  isExpanded: boolean;
  onToggle(): void;
  children: ReactNode;
}

export function ExpandableRow({
  isExpanded,
  onToggle,
  children,
  ...rowProps
}: ExpandableRowProps): ReactNode {
  return (
    <View>
      <Touchable
        aria-label={`${rowProps.title}, ${rowProps.subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
      >
        <ListRow
          {...rowProps}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="foreground-subtle" />}
        />
      </Touchable>
      {isExpanded && <View className="gap-3 pb-3">{children}</View>}
      <Divider />
    </View>
  );
}
