import type { SocialSignInAdapters } from '@/shared/device';

export const previewSocialSignInAdapters: SocialSignInAdapters = {};
