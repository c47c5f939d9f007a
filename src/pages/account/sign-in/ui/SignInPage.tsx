import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { startRevocationSync } from '@/features/manage-session';
import { RequestErrorBanner } from '@/features/verify-identity';
import { TRANSIENT_QUERY_OPTIONS, useGetSignInMethods } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useOutboxEntryCount } from '@/shared/outbox';
import { Banner, Button, LoadingState, Screen, Skeleton } from '@/shared/ui';

import { SignInHeading } from './SignInHeading';
import { SignInHero } from './SignInHero';
import { SocialSignIn } from './SocialSignIn';

const CHANNEL_ICONS = { email: Mail, phone: Smartphone };

/** Fails at once without a connection, instead of pausing, so that the page can say so. */
const METHODS_QUERY_OPTIONS = {
  ...TRANSIENT_QUERY_OPTIONS,
  networkMode: 'always',
  refetchOnReconnect: true,
  retry: false,
} as const;

const methodsSkeleton = (
  <LoadingState>
    <View className="gap-2.5">
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} shape="tile" height={52} />
      ))}
    </View>
  </LoadingState>
);

export function SignInPage({ navigation }: PageProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('account');
  const {
    data: methods,
    error,
    isFetching,
    refetch,
  } = useGetSignInMethods({ query: METHODS_QUERY_OPTIONS });
  const unsentCount = useOutboxEntryCount();

  useEffect(() => startRevocationSync(), []);

  return (
    <Screen isScrollable isFullBleed contentClassName="">
      <SignInHero />
      <View className="-mt-6 gap-2.5 rounded-t-sheet bg-background px-4 pt-6">
        <SignInHeading />
        {unsentCount > 0 && (
          <Banner tone="primary" message={t('signIn.unsentNotice', { count: unsentCount })} />
        )}
        {!methods &&
          (isFetching ? (
            methodsSkeleton
          ) : (
            <RequestErrorBanner error={error} onRetry={() => void refetch()} />
          ))}
        {methods?.channels.map((channel, index) => (
          <Button
            key={channel}
            variant={index === 0 ? 'primary' : 'soft'}
            icon={CHANNEL_ICONS[channel]}
            label={t(`signIn.continueWith.${channel}`)}
            onPress={() => navigation.navigate('SignInAddress', { channel })}
          />
        ))}
        {methods && <SocialSignIn providers={methods.providers} />}
      </View>
    </Screen>
  );
}
