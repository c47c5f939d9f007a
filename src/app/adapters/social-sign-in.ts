import type { SocialSignInAdapters } from '@/shared/device';

export const nativeSocialSignInAdapters: SocialSignInAdapters = {};
