import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DownloadProgress, type SwipeDirection } from '@/entities/media';
import { useChat } from '@/entities/message';
import { isVideoMime } from '@/shared/media-files';
import type { PageProps } from '@/shared/navigation';

import { useAlbumPosition } from '../model/use-album-position';
import { ItemDetails } from './ItemDetails';
import { PhotoStage } from './PhotoStage';
import { ThumbnailStrip } from './ThumbnailStrip';
import { VideoStage } from './VideoStage';
import { ViewerBackdrop } from './ViewerBackdrop';
import { ViewerHeader } from './ViewerHeader';

export function MediaViewerPage({ route, navigation }: PageProps<'MediaViewer'>): ReactNode {
  const { chatId } = route.params;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { chat } = useChat(chatId);
  const position = useAlbumPosition(chatId, route.params.item);
  const { item } = position;
  const isVideo = isVideoMime(item.media.mime);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'down') navigation.goBack();
    else position.moveBy(direction === 'left' ? 1 : -1);
  }

  return (
    <View
      className="flex-1 bg-scrim"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <ViewerBackdrop media={item.media} />
      <ViewerHeader media={item.media} />
      <View key={item.id} className="flex-1">
        {isVideo && isFocused && <VideoStage media={item.media} />}
        {!isVideo && <PhotoStage media={item.media} onSwipe={handleSwipe} />}
        <DownloadProgress media={item.media} />
      </View>
      {chat && <ItemDetails eventId={chat.eventId} item={item} />}
      <ThumbnailStrip position={position} />
    </View>
  );
}
