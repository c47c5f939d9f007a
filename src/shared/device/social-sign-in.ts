import type { ComponentType } from 'react';

/** A provider as `GET /auth/methods` lists it. */
export interface SocialProviderConfig {
  provider: 'apple' | 'google';
  clientIds: Record<string, string>;
}

export interface ProviderToken {
  idToken: string;
  /** From Apple only. The server exchanges it for the token that revokes the grant. */
  authorizationCode?: string;
  /** Apple gives the name to the app, once, and leaves it out of the token. */
  name?: string;
}

export interface AppleButtonProps {
  onPress(): void;
}

export interface SocialSignIn {
  /** The system's "Continue with Apple" button. Render it only if Apple is supported. */
  AppleButton: ComponentType<AppleButtonProps>;
  isSupported(config: SocialProviderConfig): boolean;
  /** Shows the provider's own screen. Resolves to null if the user cancels. */
  requestIdToken(config: SocialProviderConfig, nonce: string): Promise<ProviderToken | null>;
}

export interface SocialSignInAdapters {
  socialSignIn: SocialSignIn;
}
