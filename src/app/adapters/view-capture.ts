import type { ViewCaptureAdapters } from '@/shared/device';

export const nativeViewCaptureAdapters: ViewCaptureAdapters = {};
