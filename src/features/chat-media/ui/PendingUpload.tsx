import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertToJpegUri, formatMegabytes, getMediaLabel, MediaBadge } from '@/entities/media';
import { useLocalFileUri, useTransferredBytes } from '@/shared/media-files';
import type { OutboxEntry } from '@/shared/outbox';
import { IconButton, ProgressRing } from '@/shared/ui';

import { cancelMediaMessage, type MediaUpload } from '../model/send-media';

/** Fills its parent with an unsent photo or video, its progress and its cancel button. */
export function PendingUpload({ entry }: { entry: OutboxEntry<MediaUpload> }): ReactNode {
  const { t } = useTranslation('media');
  const { input, file } = entry.payload;
  const fileUri = useLocalFileUri(file.fileName);
  const sentBytes = useTransferredBytes(input.id);

  const statusText =
    sentBytes === undefined
      ? t(entry.status === 'pending' ? 'message.waiting' : 'message.notSent')
      : t('transferredMegabytes', {
          sent: formatMegabytes(sentBytes, file.bytes),
          total: formatMegabytes(file.bytes),
        });

  return (
    <>
      <Image
        source={'video' in file ? convertToJpegUri(file.video.frameBase64) : fileUri}
        recyclingKey={input.id}
        cachePolicy="memory"
        accessibilityLabel={getMediaLabel(file.mime)}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-0 items-center justify-center bg-scrim/30">
        <View className="rounded-full bg-scrim/60">
          <ProgressRing
            color="on-media"
            label={t('message.uploading')}
            progress={(sentBytes ?? 0) / file.bytes}
          >
            <IconButton
              icon={X}
              color="on-media"
              label={t('message.cancel')}
              onPress={() => void cancelMediaMessage(entry)}
            />
          </ProgressRing>
        </View>
      </View>
      <MediaBadge text={statusText} className="left-2 top-2" />
    </>
  );
}
