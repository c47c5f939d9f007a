import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureAdapters } from '@/shared/device';

export const previewViewCaptureAdapters: ViewCaptureAdapters = {
  captureView(viewRef) {
    // html2canvas measures text baselines with an inline image, which Tailwind makes a block.
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = 'body > div > img { display: inline }';
    return captureRef(viewRef, { format: 'png', result: 'data-uri' }).finally(() => style.remove());
  },
};
