import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui';

export function EventsEmptyState(): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="events"
      title={t('list.empty.title')}
      message={t('list.empty.message')}
      action={{
        label: t('list.empty.assistant'),
        icon: Sparkles,
        onPress: () => navigation.navigate('Planner'),
      }}
      secondaryAction={{
        label: t('list.empty.create'),
        onPress: () => navigation.navigate('EventForm'),
      }}
    />
  );
}
