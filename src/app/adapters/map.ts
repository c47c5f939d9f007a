import type { MapAdapters } from '@/shared/device';

export const nativeMapAdapters: MapAdapters = {};
