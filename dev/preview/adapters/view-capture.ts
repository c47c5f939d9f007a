import type { ViewCaptureAdapters } from '@/shared/device';

export const previewViewCaptureAdapters: ViewCaptureAdapters = {};
