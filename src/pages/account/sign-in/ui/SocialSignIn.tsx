import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { startSession } from '@/features/manage-session';
import {
  filterSupportedProviders,
  ProviderLogo,
  requestCredential,
  RequestErrorBanner,
} from '@/features/verify-identity';
import { signInWithProvider, type ApiError, type ProviderConfig } from '@/shared/api';
import { Spinner, Text, Touchable } from '@/shared/ui';

async function signIn(config: ProviderConfig): Promise<void> {
  const providerResult = await requestCredential(config);
  if (!providerResult) return;
  const signInResult = await signInWithProvider(providerResult.credential);
  await startSession({ suggestedName: providerResult.name, ...signInResult });
}

/** Two providers share one row as logo buttons, and a single provider also shows its label. */
export function SocialSignIn({ providers }: { providers: ProviderConfig[] }): ReactNode {
  const { t } = useTranslation('account');
  const {
    mutate,
    isPending,
    error,
    variables: lastConfig,
  } = useMutation<void, ApiError, ProviderConfig>({ mutationFn: signIn });
  const supportedProviders = filterSupportedProviders(providers);
  if (supportedProviders.length === 0) return null;

  return (
    <View className="-mb-1 gap-3">
      <View className="flex-row gap-3">
        {supportedProviders.map((config) => {
          const { provider } = config;
          const label = t('signIn.continueWith', { provider: t(`methods.${provider}`) });
          return (
            <Touchable
              key={provider}
              aria-label={label}
              disabled={isPending}
              onPress={() => mutate(config)}
              className="min-h-[52px] flex-1 flex-row items-center justify-center gap-3 rounded-control border border-border-strong bg-card px-4"
            >
              {isPending && lastConfig.provider === provider ? (
                <Spinner />
              ) : (
                <ProviderLogo provider={provider} />
              )}
              {supportedProviders.length === 1 && (
                <Text variant="control" className="shrink">
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      {error && <RequestErrorBanner error={error} onRetry={() => mutate(lastConfig)} />}
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="label" color="foreground-muted">
          {t('signIn.divider')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
    </View>
  );
}
