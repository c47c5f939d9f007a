import { createNonce, type ProviderConfig, type SocialCredential } from '@/shared/api';
import { getDevice } from '@/shared/device';

interface CredentialResult {
  credential: SocialCredential;
  name?: string;
}

export function filterSupportedProviders(providers: ProviderConfig[]): ProviderConfig[] {
  return providers.filter((config) => getDevice().socialSignIn.isSupported(config));
}

/** Resolves to null if the user cancels at the provider. */
export async function requestCredential(config: ProviderConfig): Promise<CredentialResult | null> {
  const { nonce } = await createNonce();
  const token = await getDevice().socialSignIn.requestIdToken(config, nonce);
  if (!token) return null;

  const { name, ...providerFields } = token;
  return { credential: { ...providerFields, provider: config.provider, nonce }, name };
}
