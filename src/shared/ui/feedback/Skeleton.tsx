import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { RADII } from '../../config';

const SHAPE_RADII = { line: 6, tile: RADII.control, card: RADII.card, circle: 999, square: 0 };
const TITLE_WIDTHS: DimensionValue[] = ['62%', '48%', '70%'];

interface SkeletonProps {
  /** By default the shape stretches across a column. */
  width?: DimensionValue;
  height?: number;
  shape?: keyof typeof SHAPE_RADII;
  className?: string;
}

/** One grey shape. QueryState animates and labels the skeleton as a whole. */
export function Skeleton({
  width,
  height = 14,
  shape = 'line',
  className = '',
}: SkeletonProps): ReactNode {
  return (
    <View
      className={`bg-border ${className}`}
      style={{ width, height, borderRadius: SHAPE_RADII[shape] }}
    />
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  leadingShape?: 'circle' | 'tile';
  leadingSize?: number;
  /** Layout only. Like ListRow, it has no horizontal padding of its own. */
  className?: string;
}

export function ListSkeleton({
  rowCount = 6,
  leadingShape = 'tile',
  leadingSize = 40,
  className,
}: ListSkeletonProps): ReactNode {
  return (
    <View className={className}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-[9px]">
          <Skeleton shape={leadingShape} width={leadingSize} height={leadingSize} />
          <View className="flex-1 gap-2">
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="34%" height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}
