import type { LocationAdapters } from '@/shared/device';

export const previewLocationAdapters: LocationAdapters = {};
