import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/shared/ui';

interface FailureScreenProps {
  reason: 'crash' | 'startFailure';
  onRetry(): void;
}

export function FailureScreen({ reason, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen isScrollable>
      <EmptyState
        illustration="error"
        title={t(`states.${reason}Title`)}
        message={t(`states.${reason}Message`)}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
