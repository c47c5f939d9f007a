export type SocialSignInAdapters = object;
