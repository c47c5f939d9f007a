import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { startSession } from '@/features/manage-session';
import {
  filterSupportedProviders,
  requestCredential,
  RequestErrorBanner,
} from '@/features/verify-identity';
import { signInWithProvider, type ApiError, type ProviderConfig } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { ProviderButton, Spinner } from '@/shared/ui';

async function signIn(config: ProviderConfig): Promise<void> {
  const providerResult = await requestCredential(config);
  if (!providerResult) return;
  const signInResult = await signInWithProvider(providerResult.credential);
  await startSession({ suggestedName: providerResult.name, ...signInResult });
}

export function SocialSignIn({ providers }: { providers: ProviderConfig[] }): ReactNode {
  const {
    mutate,
    isPending,
    error,
    variables: lastConfig,
  } = useMutation<void, ApiError, ProviderConfig>({ mutationFn: signIn });
  const { AppleButton } = getDevice().socialSignIn;

  /** Apple's button has no busy or disabled state, so a spinner replaces the pressed button. */
  function renderButton(config: ProviderConfig): ReactNode {
    const { provider } = config;
    if (isPending && lastConfig.provider === provider) {
      return (
        <View key={provider} className="h-[52px] justify-center rounded-control bg-surface">
          <Spinner />
        </View>
      );
    }

    function handlePress(): void {
      if (!isPending) mutate(config);
    }
    return provider === 'apple' ? (
      <AppleButton key={provider} onPress={handlePress} />
    ) : (
      <ProviderButton key={provider} provider={provider} onPress={handlePress} />
    );
  }

  return (
    <>
      {error && <RequestErrorBanner error={error} onRetry={() => mutate(lastConfig)} />}
      {filterSupportedProviders(providers).map(renderButton)}
    </>
  );
}
