import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { useEvents } from '@/entities/event';
import { FeeRow } from '@/entities/participant';
import { useListFormerPayments, useListReceivedInvites, type EventListItem } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import {
  Card,
  SectionHeader,
  Spinner,
  useBottomClearance,
  useRefreshControl,
  VirtualList,
} from '@/shared/ui';

import { buildListRows, type EventListRow } from '../model/list-rows';
import { AssistantPrompt } from './AssistantPrompt';
import { EventCard } from './EventCard';
import { EventsEmptyState } from './EventsEmptyState';
import { HeroCard } from './HeroCard';
import { ReceivedInviteCard } from './ReceivedInviteCard';

interface EventListProps {
  events: EventListItem[];
  query: ReturnType<typeof useEvents>;
}

function getRowKey({ kind, key }: EventListRow): string {
  return `${kind}:${key}`;
}

function Row({ row }: { row: EventListRow }): ReactNode {
  const { t } = useTranslation('event');

  return (
    <View className="px-4 pb-2.5">
      {row.kind === 'hero' && <HeroCard event={row.event} phase={row.phase} />}
      {row.kind === 'event' && <EventCard event={row.event} phase={row.phase} />}
      {row.kind === 'invite' && <ReceivedInviteCard invite={row.invite} />}
      {row.kind === 'payment' && (
        <Card padding="rows">
          <FeeRow title={row.payment.eventTitle} fee={row.payment} />
        </Card>
      )}
      {row.kind === 'heading' && (
        <SectionHeader title={t(`list.sections.${row.key}`)} className="pt-2.5" />
      )}
    </View>
  );
}

export function EventList({ events, query }: EventListProps): ReactNode {
  const nowMs = useNow();
  const paddingBottom = useBottomClearance();
  const invitesQuery = useListReceivedInvites();
  const paymentsQuery = useListFormerPayments();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), invitesQuery.refetch(), paymentsQuery.refetch()]),
  );
  const { fetchNextPage } = query;
  const canFetchNextPage = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  const hasPastEvent = events.some((event) => Date.parse(event.endAt) <= nowMs);

  // Pages are ordered by descending end, so the next event is unknown until a past one has loaded.
  useEffect(() => {
    if (canFetchNextPage && !hasPastEvent) void fetchNextPage();
  }, [canFetchNextPage, hasPastEvent, fetchNextPage]);

  const rows = buildListRows(
    { events, invites: invitesQuery.data?.items, payments: paymentsQuery.data?.items },
    nowMs,
  );
  if (events.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        {rows.map((row) => (
          <Row key={getRowKey(row)} row={row} />
        ))}
        <EventsEmptyState />
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <Row row={item} />}
      ListHeaderComponent={AssistantPrompt}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() => canFetchNextPage && void fetchNextPage()}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
