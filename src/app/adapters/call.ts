import type { CallAdapters } from '@/shared/device';

export const nativeCallAdapters: CallAdapters = {};
