import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { describeAlbumItem, MediaPreview } from '@/entities/media';
import { SCREEN_MARGIN } from '@/shared/config';
import { formatRelativeDay } from '@/shared/lib/dates';
import { Skeleton, Text, Touchable } from '@/shared/ui';

import { COLUMN_COUNT, type AlbumRow } from '../model/album-rows';

const TILE_GAP = 4;
const SKELETON_TILE_COUNT = 12;

function useTileSize(): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * SCREEN_MARGIN - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
}

export function AlbumGridRow({ chatId, row }: { chatId: string; row: AlbumRow }): ReactNode {
  const navigation = useNavigation();
  const tileSize = useTileSize();

  return (
    <View className="px-4">
      {row.isDayStart && (
        <Text role="heading" weight="semibold" className="pb-2 pt-3">
          {formatRelativeDay(row.date)}
        </Text>
      )}
      <View className="flex-row" style={{ gap: TILE_GAP, paddingBottom: TILE_GAP }}>
        {row.items.map((item) => (
          <Touchable
            key={item.id}
            aria-label={describeAlbumItem(item)}
            onPress={() => navigation.navigate('MediaViewer', { chatId, item })}
            className="overflow-hidden rounded-control bg-border"
            style={{ width: tileSize, height: tileSize }}
          >
            <MediaPreview media={item.media} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function AlbumSkeleton(): ReactNode {
  const tileSize = useTileSize();
  return (
    <View className="px-4">
      <Skeleton width={72} className="mb-3 mt-3.5" />
      <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton key={index} shape="tile" width={tileSize} height={tileSize} />
        ))}
      </View>
    </View>
  );
}
