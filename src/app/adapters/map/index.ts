import type { MapAdapters } from '@/shared/device';

export const nativeMapAdapters: MapAdapters = {
  loadMapRenderer: () => require('./renderer').loadRenderer(),
};
