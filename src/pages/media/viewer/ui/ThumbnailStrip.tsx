import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { describeAlbumItem, MediaImage } from '@/entities/media';
import { isVideoMime } from '@/shared/media-files';
import { Icon, IconButton, Touchable } from '@/shared/ui';

import type { AlbumPosition } from '../model/use-album-position';

const MIN_WIDE_WINDOW_WIDTH = 360;
const NARROW_OFFSETS = [-1, 0, 1];
const WIDE_OFFSETS = [-2, -1, 0, 1, 2];

function Thumbnail({ position, offset }: { position: AlbumPosition; offset: number }): ReactNode {
  const item = position.getItemAt(offset);
  const isCurrent = offset === 0;

  // The empty slot keeps the current item in the centre.
  if (!item) return <View className="w-11" />;
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={describeAlbumItem(item)}
      onPress={() => position.moveBy(offset)}
      className={`overflow-hidden rounded-control bg-on-media/10 ${isCurrent ? 'h-14 w-14' : 'h-11 w-11'}`}
    >
      <MediaImage media={item.media} />
      <View
        className={`absolute inset-0 items-center justify-center rounded-control ${isCurrent ? 'border-2 border-on-media' : 'bg-scrim/40'}`}
      >
        {isVideoMime(item.media.mime) && <Icon icon={Video} size={18} color="on-media" />}
      </View>
    </Touchable>
  );
}

/** The current item between its neighbours in the album. */
export function ThumbnailStrip({ position }: { position: AlbumPosition }): ReactNode {
  const { t } = useTranslation('media');
  const offsets =
    useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH ? NARROW_OFFSETS : WIDE_OFFSETS;

  return (
    <View className="flex-row items-center px-1.5 pb-2 pt-3">
      <IconButton
        icon={ChevronLeft}
        color="on-media"
        label={t('viewer.previous')}
        isDisabled={!position.getItemAt(-1)}
        onPress={() => position.moveBy(-1)}
      />
      <View
        role="radiogroup"
        aria-label={t('album.title')}
        className="flex-1 flex-row items-center justify-center gap-1.5"
      >
        {offsets.map((offset) => (
          <Thumbnail
            key={position.getItemAt(offset)?.id ?? offset}
            position={position}
            offset={offset}
          />
        ))}
      </View>
      <IconButton
        icon={ChevronRight}
        color="on-media"
        label={t('viewer.next')}
        isDisabled={!position.getItemAt(1)}
        onPress={() => position.moveBy(1)}
      />
    </View>
  );
}
