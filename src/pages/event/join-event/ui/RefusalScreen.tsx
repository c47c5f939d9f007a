import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '@/shared/ui';

import { REFUSALS, type RefusalCode } from '../model/refusal';

export function RefusalScreen({ code }: { code: RefusalCode }): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const { titleKey, illustration } = REFUSALS[code];

  return (
    <Screen isScrollable header={<Header variant="close" />}>
      <EmptyState
        illustration={illustration}
        title={t(titleKey)}
        message={t(`errors.${code}`)}
        action={{
          label: t('join.backToEvents'),
          onPress: () => navigation.dispatch(StackActions.popTo('Home', { screen: 'EventsTab' })),
        }}
      />
    </Screen>
  );
}
