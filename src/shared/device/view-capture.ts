import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCaptureAdapters {
  /** Resolves to the URI of a temporary PNG file. The view needs `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
