import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaSource, useLocalFileUri } from '@/shared/media-files';

interface ReceiptImageProps extends Pick<
  ImageProps,
  'contentFit' | 'allowDownscaling' | 'onError'
> {
  /** A photo on this phone. It takes precedence over `receiptKey`. */
  fileName?: string;
  receiptKey?: string | null;
}

/** Fills its parent. */
export function ReceiptImage({
  fileName,
  receiptKey,
  ...imageProps
}: ReceiptImageProps): ReactNode {
  const { t } = useTranslation('expense');
  const localUri = useLocalFileUri(fileName);

  return (
    <Image
      {...imageProps}
      source={receiptKey && !fileName ? getMediaSource(receiptKey) : localUri}
      accessibilityLabel={t('receipt.photo')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function ReceiptThumbnail(
  props: Pick<ReceiptImageProps, 'fileName' | 'receiptKey'>,
): ReactNode {
  return (
    <View
      aria-hidden
      className="h-10 w-10 overflow-hidden rounded-control border border-border-strong bg-surface"
    >
      <ReceiptImage {...props} />
    </View>
  );
}
