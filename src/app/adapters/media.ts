import type { MediaAdapters } from '@/shared/device';

export const nativeMediaAdapters: MediaAdapters = {};
