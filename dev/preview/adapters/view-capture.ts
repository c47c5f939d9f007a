import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureAdapters } from '@/shared/device';

export const previewViewCaptureAdapters: ViewCaptureAdapters = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};
