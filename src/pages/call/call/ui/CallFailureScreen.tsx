import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openCall, type CallFailure } from '@/features/group-call';
import { getDevice } from '@/shared/device';
import { EmptyState, Header, Screen, type ButtonAction, type IllustrationName } from '@/shared/ui';

const ILLUSTRATIONS_BY_FAILURE: Record<CallFailure, IllustrationName> = {
  microphoneDenied: 'call',
  microphoneUnavailable: 'error',
  full: 'people',
  joinFailed: 'offline',
  connectionLost: 'offline',
  replaced: 'call',
  removed: 'expiredInvite',
};

export function CallFailureScreen({
  eventId,
  failure,
}: {
  eventId: string;
  failure: CallFailure;
}): ReactNode {
  const { t } = useTranslation(['call', 'common']);
  const navigation = useNavigation();
  const retryAction = { label: t('tryAgain'), onPress: () => void openCall(eventId) };
  const closeAction = { label: t('common:actions.close'), onPress: navigation.goBack };
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void getDevice().openSettings(),
  };
  const actionsByFailure: Partial<Record<CallFailure, ButtonAction[]>> = {
    microphoneDenied: [settingsAction, retryAction],
    replaced: [closeAction],
    removed: [closeAction],
  };
  const [action, secondaryAction] = actionsByFailure[failure] ?? [retryAction, closeAction];

  return (
    <Screen isScrollable header={<Header title={t('title')} />}>
      <EmptyState
        illustration={ILLUSTRATIONS_BY_FAILURE[failure]}
        title={t(`failures.${failure}.title`)}
        message={t(`failures.${failure}.message`)}
        action={action}
        secondaryAction={secondaryAction}
      />
    </Screen>
  );
}
