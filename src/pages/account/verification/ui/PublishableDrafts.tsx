import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover, formatEventSummary, useEvents } from '@/entities/event';
import { Card, ListRow, SectionHeader } from '@/shared/ui';

/** Lists the paid drafts, which waited for the user's verification. */
export function PublishableDrafts(): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const drafts = useEvents().data?.filter((event) => event.isPaid && event.status === 'draft');
  if (!drafts?.length) return null;

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('verification.publishableDrafts')} />
      {drafts.map((draft) => (
        <Card key={draft.id} padding="rows">
          <ListRow
            title={draft.title}
            subtitle={formatEventSummary(draft)}
            leading={<EventCover event={draft} className="h-12 w-12 rounded-control" />}
            onPress={() =>
              navigation.dispatch(StackActions.popTo('EventDetail', { eventId: draft.id }))
            }
          />
        </Card>
      ))}
    </View>
  );
}
