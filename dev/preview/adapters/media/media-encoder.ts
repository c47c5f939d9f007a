import type { MediaEncoder } from '@/shared/device';

export const mediaEncoder: MediaEncoder = {
  async encodeJpeg(uri, { maxEdgePx, quality }) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();

    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};
