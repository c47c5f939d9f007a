import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AgendaItemInput } from '@/shared/api';
import { Card, Text } from '@/shared/ui';

import { formatTimeRange } from '../lib/plan-text';

export function AgendaTimeline({ items }: { items: AgendaItemInput[] }): ReactNode {
  function renderItem(item: AgendaItemInput, itemIndex: number): ReactNode {
    const isLast = itemIndex === items.length - 1;
    return (
      <View key={itemIndex} accessible className="flex-row gap-3">
        <View className="w-[22px] items-center">
          <View className="mt-[3px] h-3 w-3 rounded-full border-[3px] border-primary" />
          {!isLast && <View className="mt-[3px] w-0.5 flex-1 rounded-full bg-border-strong" />}
        </View>
        <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-4'}`}>
          <Text variant="label" color="foreground-muted" isTabular>
            {formatTimeRange(item)}
          </Text>
          <Text weight="semibold">{item.title}</Text>
        </View>
      </View>
    );
  }

  return <Card>{items.map(renderItem)}</Card>;
}
