import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorStatus, TRANSIENT_QUERY_OPTIONS, usePreviewInvite } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { useDeferredPath } from '@/shared/navigation';
import { Banner, Text } from '@/shared/ui';

const INVITE_PATH_PATTERN = /^\/join\/([\w-]+)/;

/** Names the event of an invite that opened the app, or says before sign-up that it is not valid. */
export function SignInHeading(): ReactNode {
  const { t } = useTranslation('account');
  const deferredPath = useDeferredPath();
  const token = deferredPath?.match(INVITE_PATH_PATTERN)?.[1] ?? '';
  const { data, error } = usePreviewInvite(token, {
    query: { ...TRANSIENT_QUERY_OPTIONS, enabled: token !== '' },
  });
  const isRefused = hasErrorStatus(error, 404) || hasErrorStatus(error, 410);
  const invite = isRefused ? undefined : data;

  function getSubtitle(): string {
    if (invite) return t('signIn.inviteSubtitle', { name: invite.organiserName });
    return t(deferredPath && !isRefused ? 'signIn.linkSubtitle' : 'signIn.subtitle');
  }

  return (
    <View className="gap-1.5 pb-2.5">
      {invite && (
        <Text variant="label" weight="semibold" color="primary">
          {t('signIn.invited')}
        </Text>
      )}
      <Text role="heading" variant={invite ? 'title' : 'display'}>
        {invite?.title ?? t('signIn.title')}
      </Text>
      <Text color="foreground-muted">{getSubtitle()}</Text>
      {isRefused && <Banner tone="warning" message={getErrorMessage(error)} className="mt-1.5" />}
    </View>
  );
}
