import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { filterSupportedProviders, formatAddress } from '@/features/verify-identity';
import {
  CodeChannel,
  SocialProvider,
  TRANSIENT_QUERY_OPTIONS,
  useGetLinkedMethods,
  useGetSignInMethods,
  type LinkedMethods,
} from '@/shared/api';
import { Card, Header, ListSkeleton, OfflineBanner, QueryState, Screen, Text } from '@/shared/ui';

import { addProvider } from '../model/method-changes';
import { MethodRow } from './MethodRow';

/** Shows the account's methods, and those that the server and this phone can add. */
function MethodList({ linkedMethods }: { linkedMethods: LinkedMethods }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { data: serverMethods } = useGetSignInMethods({ query: TRANSIENT_QUERY_OPTIONS });
  const providerConfigs = filterSupportedProviders(serverMethods?.providers ?? []);

  function renderChannel(channel: CodeChannel): ReactNode {
    const address = linkedMethods[channel];
    if (!address && !serverMethods?.channels.includes(channel)) return null;
    return (
      <MethodRow
        key={channel}
        method={channel}
        linkedLabel={address && formatAddress({ channel, address })}
        onAdd={() => navigation.navigate('AddAddress', { channel })}
      />
    );
  }

  function renderProvider(provider: SocialProvider): ReactNode {
    const isLinked = linkedMethods.providers.includes(provider);
    const config = providerConfigs.find((config) => config.provider === provider);
    if (!isLinked && !config) return null;
    return (
      <MethodRow
        key={provider}
        method={provider}
        linkedLabel={isLinked ? t('signInMethods.connected') : null}
        onAdd={() => config && addProvider(config)}
      />
    );
  }

  return (
    <Card padding="rows">
      {Object.values(CodeChannel).map(renderChannel)}
      {Object.values(SocialProvider).map(renderProvider)}
    </Card>
  );
}

export function SignInMethodsPage(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const query = useGetLinkedMethods();

  return (
    <Screen isScrollable header={<Header title={t('signInMethods.title')} />}>
      <OfflineBanner message={t('common:states.offlineReadOnly')} />
      <Text color="foreground-muted">{t('signInMethods.introduction')}</Text>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {(linkedMethods) => <MethodList linkedMethods={linkedMethods} />}
      </QueryState>
    </Screen>
  );
}
