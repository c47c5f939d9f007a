import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { Avatar, type AvatarPerson } from './Avatar';

interface AvatarStackProps {
  people: readonly AvatarPerson[];
  /** The size of the whole group, if `people` is only its start. */
  totalCount?: number;
  /** The most circles to show, including the "+N" circle. */
  maxCount?: number;
  size?: number;
}

export function AvatarStack({
  people,
  totalCount = people.length,
  maxCount = 4,
  size = 26,
}: AvatarStackProps): ReactNode {
  const visiblePeople = people.slice(0, totalCount > maxCount ? maxCount - 1 : maxCount);
  const hiddenCount = totalCount - visiblePeople.length;
  const overlap = Math.round(size / 3);

  return (
    <View aria-hidden className="flex-row" style={{ paddingLeft: overlap }}>
      {visiblePeople.map((person, index) => (
        <View key={index} className="rounded-full bg-card p-0.5" style={{ marginLeft: -overlap }}>
          <Avatar {...person} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className="rounded-full bg-card p-0.5" style={{ marginLeft: -overlap }}>
          <View
            className="items-center justify-center rounded-full bg-border px-1"
            style={{ minWidth: size, height: size }}
          >
            <Text variant="micro" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
