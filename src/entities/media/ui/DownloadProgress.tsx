import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaRef } from '@/shared/api';
import { useTransferredBytes } from '@/shared/media-files';
import { ProgressBar, Text } from '@/shared/ui';

/** A percentage bar along the top of its parent, while `media` is being downloaded. */
export function DownloadProgress({ media }: { media: MediaRef }): ReactNode {
  const { t } = useTranslation('media');
  const receivedBytes = useTransferredBytes(media.key);
  if (receivedBytes === undefined || receivedBytes >= media.bytes) return null;

  const progress = receivedBytes / media.bytes;
  return (
    <View className="absolute left-2 right-2 top-2 flex-row items-center gap-2 rounded-full bg-card px-2.5 py-1">
      <View className="flex-1">
        <ProgressBar progress={progress} label={t('download.progress')} />
      </View>
      <Text variant="micro" isTabular>
        {t('download.percent', { percent: Math.round(progress * 100) })}
      </Text>
    </View>
  );
}
