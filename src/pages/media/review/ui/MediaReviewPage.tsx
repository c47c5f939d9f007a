import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/i18n';
import { triggerHaptic } from '@/shared/lib/haptics';
import { useDiscardGuard, type PageProps } from '@/shared/navigation';
import { Banner, BottomBar, Header, IconButton, Screen, Spinner, Text } from '@/shared/ui';

import { isItemEdited, useMediaReview } from '../model/use-media-review';
import { CaptionBar } from './CaptionBar';
import { SelectionStrip } from './SelectionStrip';
import { VideoTrimmer } from './VideoTrimmer';

function PreparingBar(): ReactNode {
  const { t } = useTranslation('media');
  return (
    <BottomBar>
      <View className="min-h-11 flex-row items-center justify-center gap-2">
        <Spinner />
        <Text color="foreground-muted">{t('review.preparing')}</Text>
      </View>
    </BottomBar>
  );
}

export function MediaReviewPage({ route, navigation }: PageProps<'MediaReview'>): ReactNode {
  const { t } = useTranslation('media');
  const { items, selectedItem, ...review } = useMediaReview(route.params);
  const send = useMutation({ mutationFn: review.sendItems });
  // Sending continues after the screen closes, so there is nothing to discard by then.
  const { disableGuard } = useDiscardGuard(items.some(isItemEdited) && !send.isPending);
  if (!selectedItem) return null;

  const { uri, video, range, caption } = selectedItem;
  const hasSeveralItems = items.length > 1;

  function returnToChat(isSent: boolean): void {
    if (!isSent) return;
    triggerHaptic('impact');
    disableGuard();
    navigation.popTo('Chat', { chatId: route.params.chatId }, { merge: true });
  }

  function removeSelectedItem(): void {
    review.removeSelectedItem();
    send.reset();
  }

  const header = (
    <Header
      variant="close"
      title={t('review.title')}
      subtitle={
        hasSeveralItems
          ? t('review.position', { position: items.indexOf(selectedItem) + 1, count: items.length })
          : undefined
      }
      actions={
        hasSeveralItems && (
          <IconButton
            icon={Trash}
            label={t('review.remove')}
            isDisabled={send.isPending}
            onPress={removeSelectedItem}
          />
        )
      }
    />
  );
  const captionBar = (
    <CaptionBar
      caption={caption}
      itemCount={items.length}
      onChangeCaption={(newCaption) => review.updateSelectedItem({ caption: newCaption })}
      onSend={() => send.mutate(undefined, { onSuccess: returnToChat })}
    />
  );

  return (
    <Screen header={header} footer={send.isPending ? <PreparingBar /> : captionBar}>
      <View
        pointerEvents={send.isPending ? 'none' : 'auto'}
        className={`flex-1 gap-3 ${video || hasSeveralItems || send.error ? 'pb-3' : ''}`}
      >
        {video ? (
          <VideoTrimmer
            key={uri}
            uri={uri}
            video={video}
            range={range}
            onChange={(newRange) => review.updateSelectedItem({ range: newRange })}
          />
        ) : (
          <View className="flex-1 bg-scrim">
            <Image
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              accessibilityLabel={t('photo')}
              style={{ flex: 1 }}
            />
          </View>
        )}
        {send.error && (
          <Banner tone="danger" message={getErrorMessage(send.error)} className="mx-4" />
        )}
        {hasSeveralItems && (
          <SelectionStrip items={items} selectedItem={selectedItem} onSelect={review.selectItem} />
        )}
      </View>
    </Screen>
  );
}
