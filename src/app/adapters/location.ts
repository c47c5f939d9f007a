import type { LocationAdapters } from '@/shared/device';

export const nativeLocationAdapters: LocationAdapters = {};
