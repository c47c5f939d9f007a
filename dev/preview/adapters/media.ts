import type { MediaAdapters } from '@/shared/device';

export const previewMediaAdapters: MediaAdapters = {};
