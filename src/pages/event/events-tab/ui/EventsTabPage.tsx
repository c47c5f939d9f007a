import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEvents } from '@/entities/event';
import {
  Header,
  IconButton,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
} from '@/shared/ui';

import { EventList } from './EventList';

function EventListSkeleton(): ReactNode {
  return (
    <View className="gap-3.5 px-4 pt-1.5">
      <Skeleton shape="circle" height={48} />
      <Skeleton shape="card" height={284} />
      <Skeleton width={96} height={18} className="mt-2" />
      <ListSkeleton rowCount={2} leadingSize={72} />
    </View>
  );
}

export function EventsTabPage(): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const query = useEvents();
  const isEmpty = query.data?.length === 0;

  const createButton = (
    <IconButton
      variant="primary"
      icon={Plus}
      label={t('list.create')}
      onPress={() => navigation.navigate('EventForm')}
    />
  );

  return (
    <Screen
      isScrollable={!query.data}
      contentClassName=""
      header={<Header variant="large" title={t('list.title')} actions={!isEmpty && createButton} />}
    >
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<EventListSkeleton />}>
        {(events) => <EventList events={events} query={query} />}
      </QueryState>
    </Screen>
  );
}
