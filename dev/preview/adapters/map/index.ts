import type { MapAdapters } from '@/shared/device';

export const previewMapAdapters: MapAdapters = {
  loadMapRenderer: async () => (await import('./renderer')).renderer,
};
