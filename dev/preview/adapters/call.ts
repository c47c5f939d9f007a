import type { CallAdapters } from '@/shared/device';

export const previewCallAdapters: CallAdapters = {};
