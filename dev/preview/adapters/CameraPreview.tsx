import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '@/shared/device';
import { Text } from '@/shared/ui';

import { chooseFiles } from './browser-files';

async function takePicture(): Promise<string> {
  const [file] = await chooseFiles('image/*');
  if (!file) throw new Error('the file chooser was cancelled');
  return URL.createObjectURL(file);
}

/** The file chooser stands in for the shutter. */
export function CameraPreview({ onReady }: CameraPreviewProps): ReactNode {
  useEffect(() => onReady({ takePicture }), [onReady]);

  return (
    <View className="absolute inset-0 items-center justify-center bg-hero" style={{ padding: 64 }}>
      <Text color="on-hero-muted" className="text-center">
        A phone shows its camera here. In the browser, the shutter opens a file.
      </Text>
    </View>
  );
}
