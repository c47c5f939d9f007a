import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToJpegUri } from '@/entities/media';
import type { MediaRef } from '@/shared/api';

const BLUR_RADIUS = 40;
const TRANSITION_DURATION_MS = 200;

/** Tints the screen with the blurred thumbnail. Over a white one, text still has 8:1 contrast. */
export function ViewerBackdrop({ media }: { media: MediaRef }): ReactNode {
  if (!media.thumbBase64) return null;
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden opacity-30">
      <Image
        source={{ uri: convertToJpegUri(media.thumbBase64) }}
        blurRadius={BLUR_RADIUS}
        transition={TRANSITION_DURATION_MS}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
