import { Image } from 'expo-image';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon, Touchable } from '@/shared/ui';

import type { ReviewItem } from '../model/use-media-review';
import { VideoFrameImage } from './VideoFrameImage';

interface SelectionStripProps {
  items: ReviewItem[];
  selectedItem: ReviewItem;
  onSelect(item: ReviewItem): void;
}

function ItemThumbnail({ item: { uri, video } }: { item: ReviewItem }): ReactNode {
  if (!video)
    return <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={{ flex: 1 }} />;
  return (
    <>
      <VideoFrameImage uri={uri} timeMs={0} />
      <View className="absolute inset-0 items-center justify-center bg-scrim/40">
        <Icon icon={Video} color="on-media" />
      </View>
    </>
  );
}

export function SelectionStrip({ items, selectedItem, onSelect }: SelectionStripProps): ReactNode {
  const { t } = useTranslation('media');
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-1 px-3"
      >
        {items.map((item, index) => (
          <Touchable
            key={item.uri}
            role="radio"
            aria-checked={item === selectedItem}
            aria-label={t(item.video ? 'review.selectVideo' : 'review.selectPhoto', {
              position: index + 1,
            })}
            onPress={() => onSelect(item)}
            className={`rounded-card border-2 p-0.5 ${item === selectedItem ? 'border-primary' : 'border-background'}`}
          >
            <View className="h-14 w-14 overflow-hidden rounded-control bg-border">
              <ItemThumbnail item={item} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
