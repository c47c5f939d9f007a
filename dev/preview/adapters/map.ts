import type { MapAdapters } from '@/shared/device';

export const previewMapAdapters: MapAdapters = {};
