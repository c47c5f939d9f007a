import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaSource } from '@/shared/media-files';
import { Banner, Spinner } from '@/shared/ui';

const DEFAULT_ASPECT_RATIO = 1.6;
const MIN_ASPECT_RATIO = 0.6;

interface PrivateImageProps {
  mediaKey: string;
  label: string;
}

/** Shows a whole image at full width, without writing it to the phone's cache. */
export function PrivateImage({ mediaKey, label }: PrivateImageProps): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message={t('imageError')}
        action={{ label: t('common:actions.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-control bg-surface"
      style={{ aspectRatio: aspectRatio ?? DEFAULT_ASPECT_RATIO }}
    >
      {aspectRatio === undefined && <Spinner />}
      <Image
        source={getMediaSource(mediaKey)}
        cachePolicy="none"
        contentFit="contain"
        accessible
        accessibilityLabel={label}
        onLoad={({ source }) =>
          setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
        }
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
