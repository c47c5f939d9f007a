import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DownloadProgress } from '@/entities/media';
import { isVideoMime } from '@/shared/media-files';
import type { PageProps } from '@/shared/navigation';
import { IconButton, Text } from '@/shared/ui';

import { useAlbumPosition } from '../model/use-album-position';
import { PhotoStage } from './PhotoStage';
import { VideoStage } from './VideoStage';
import { ViewerHeader } from './ViewerHeader';

export function MediaViewerPage({ route }: PageProps<'MediaViewer'>): ReactNode {
  const { t } = useTranslation('media');
  const { chatId } = route.params;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { item, previousItem, nextItem, showItem } = useAlbumPosition(chatId, route.params.item);
  const isVideo = isVideoMime(item.media.mime);

  const showPrevious = (): void => showItem(previousItem ?? item);
  const showNext = (): void => showItem(nextItem ?? item);

  return (
    <View
      className="flex-1 bg-scrim"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <ViewerHeader chatId={chatId} item={item} />
      <View key={item.id} className="flex-1">
        {isVideo && isFocused && <VideoStage media={item.media} />}
        {!isVideo && (
          <PhotoStage
            media={item.media}
            onSwipe={(direction) => (direction === 'left' ? showNext() : showPrevious())}
          />
        )}
        <DownloadProgress media={item.media} />
      </View>
      <View className="flex-row items-center gap-1 px-1.5 py-2">
        <IconButton
          icon={ChevronLeft}
          color="on-media"
          label={t('viewer.previous')}
          isDisabled={!previousItem}
          onPress={showPrevious}
        />
        <ScrollView className="max-h-28 flex-1">
          <Text color="on-media" className="text-center">
            {item.body}
          </Text>
        </ScrollView>
        <IconButton
          icon={ChevronRight}
          color="on-media"
          label={t('viewer.next')}
          isDisabled={!nextItem}
          onPress={showNext}
        />
      </View>
    </View>
  );
}
