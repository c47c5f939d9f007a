import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureAdapters } from '@/shared/device';

export const nativeViewCaptureAdapters: ViewCaptureAdapters = {
  async captureView(viewRef) {
    // Android returns a file URI, and iOS returns a path.
    const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
