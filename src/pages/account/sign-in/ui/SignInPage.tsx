import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { startRevocationSync } from '@/features/manage-session';
import { AddressFields, RequestErrorBanner, useAddressForm } from '@/features/verify-identity';
import { TRANSIENT_QUERY_OPTIONS, useGetSignInMethods, type CodeChannel } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useOutboxEntryCount } from '@/shared/outbox';
import { Banner, BottomBar, Button, LoadingState, Screen, Skeleton, Text } from '@/shared/ui';

import { ChannelSelector } from './ChannelSelector';
import { SignInHero } from './SignInHero';
import { SocialSignIn } from './SocialSignIn';

/** Fails at once without a connection, instead of pausing, so that the page can say so. */
const METHODS_QUERY_OPTIONS = {
  ...TRANSIENT_QUERY_OPTIONS,
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
} as const;

const formSkeleton = (
  <View className="h-40">
    <LoadingState>
      <Skeleton shape="tile" height={44} />
      <Skeleton width={96} className="mb-2 mt-[18px]" />
      <Skeleton shape="tile" height={52} />
    </LoadingState>
  </View>
);

export function SignInPage({ navigation }: PageProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const {
    data: methods,
    error,
    isFetching,
    refetch,
  } = useGetSignInMethods({ query: METHODS_QUERY_OPTIONS });
  const [selectedChannel, setSelectedChannel] = useState<CodeChannel>();
  const channel = selectedChannel ?? methods?.channels[0] ?? 'email';
  const form = useAddressForm(channel, (recipient) => navigation.navigate('VerifyCode', recipient));
  const unsentCount = useOutboxEntryCount();

  useEffect(() => startRevocationSync(), []);

  return (
    <Screen
      isScrollable
      isFullBleed
      contentClassName=""
      footer={
        <BottomBar>
          <Button
            label={t('common:actions.continue')}
            isLoading={form.isSending}
            isDisabled={!methods}
            onPress={form.submitForm}
          />
        </BottomBar>
      }
    >
      <SignInHero />
      <View className="-mt-6 gap-4 rounded-t-sheet bg-background px-4 pt-6">
        <View className="gap-1.5 pb-1">
          <Text role="heading" variant="display">
            {t('signIn.title')}
          </Text>
          <Text color="foreground-muted">{t('signIn.subtitle')}</Text>
        </View>
        {unsentCount > 0 && (
          <Banner tone="primary" message={t('signIn.unsentNotice', { count: unsentCount })} />
        )}
        {!methods &&
          (isFetching ? (
            formSkeleton
          ) : (
            <RequestErrorBanner error={error} onRetry={() => void refetch()} />
          ))}
        {methods && (
          <>
            <SocialSignIn providers={methods.providers} />
            <ChannelSelector
              channels={methods.channels}
              value={channel}
              onChange={setSelectedChannel}
            />
            <AddressFields form={form} />
          </>
        )}
      </View>
    </Screen>
  );
}
