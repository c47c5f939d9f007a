import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { MediaEncoder } from '@/shared/device';

export const mediaEncoder: MediaEncoder = {
  async encodeJpeg(uri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // The size is read from the decoded image, because the picker can report it as 0.
    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width > image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      // A decoded photo takes about 50 MB of native memory until it is released.
      image.release();
      context.release();
    }
  },
};
