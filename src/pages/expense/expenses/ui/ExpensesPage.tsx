import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLedgerSync } from '@/entities/expense';
import { useParticipants } from '@/entities/participant';
import { hasErrorStatus, useGetEvent } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Header,
  IconButton,
  OfflineBanner,
  QueryState,
  Screen,
} from '@/shared/ui';

import { ExpenseSearch } from './ExpenseSearch';
import { ExpensesMenu } from './ExpensesMenu';
import { ExpensesSkeleton } from './ExpensesSkeleton';
import { LedgerOverview } from './LedgerOverview';

export function ExpensesPage({ route, navigation }: PageProps<'Expenses'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId } = route.params;
  const [isSearching, setIsSearching] = useState(false);
  const eventQuery = useGetEvent(eventId);
  const query = combineQueries({ event: eventQuery, participants: useParticipants(eventId) });
  const event = hasErrorStatus(query.error, 404) ? undefined : query.data?.event;

  const actions = event && (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'list.closeSearch' : 'list.search')}
        onPress={() => setIsSearching(!isSearching)}
      />
      <ExpensesMenu event={event} />
    </>
  );
  const footer = event && !isSearching && (
    <BottomBar className="flex-row">
      <IconButton
        variant="outline"
        icon={ScanLine}
        label={t('receipt.scan')}
        onPress={() => navigation.navigate('ReceiptScan', { eventId, currency: event.currency })}
      />
      <Button
        label={t('add')}
        onPress={() => navigation.navigate('ExpenseForm', { eventId })}
        className="flex-1"
      />
    </BottomBar>
  );

  return (
    <Screen
      header={<Header title={t('title')} subtitle={event?.title} actions={actions} />}
      footer={footer}
    >
      {event && <EventLedgerSync eventId={eventId} />}
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<ExpensesSkeleton />}>
        {(data) => (isSearching ? <ExpenseSearch {...data} /> : <LedgerOverview {...data} />)}
      </QueryState>
    </Screen>
  );
}
