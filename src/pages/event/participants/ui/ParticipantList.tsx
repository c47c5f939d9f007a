import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event, Participant } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import { SearchField, SectionHeader, Text, useRefreshControl, VirtualList } from '@/shared/ui';

import { groupByFeeFilter, searchParticipants, type FeeFilter } from '../model/filter-participants';
import { invalidateParticipants } from '../model/participant-requests';
import { AttendanceCard } from './AttendanceCard';
import { FeeFilterChips } from './FeeFilterChips';
import { FeeTotalsCard } from './FeeTotalsCard';
import { ParticipantRow } from './ParticipantRow';
import { ParticipantSheets } from './ParticipantSheets';

const MIN_SEARCHABLE_COUNT = 13;

/** A string is a section's title. */
type Row = Participant | string;

interface ParticipantListProps {
  event: Event;
  participants: Participant[];
}

export function ParticipantList({ event, participants }: ParticipantListProps): ReactNode {
  const { t } = useTranslation('event', { keyPrefix: 'participants' });
  const refreshControl = useRefreshControl(() => invalidateParticipants(event.id));
  const [selectedFilter, setSelectedFilter] = useState<FeeFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedParticipant = participants.find(({ userId }) => userId === selectedUserId);

  const participantsByFilter = groupByFeeFilter(event, participants);
  const filter = participantsByFilter[selectedFilter].length > 0 ? selectedFilter : 'all';
  const rows: Row[] = searchParticipants(participantsByFilter[filter], searchText);
  if (filter === 'all' && event.permissions.includes('manageParticipants')) {
    const removedParticipants = participants.filter(({ status }) => status === 'removed');
    const removedRows = searchParticipants(removedParticipants, searchText);
    if (removedRows.length > 0) rows.push(t('former'), ...removedRows);
  }

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={row} className="pb-1 pt-6" />;
    return (
      <ParticipantRow
        event={event}
        participant={row}
        onOpenMenu={() => {
          setSelectedUserId(row.userId);
          setIsMenuOpen(true);
        }}
      />
    );
  }

  const header = (
    <View className="gap-2.5 pb-1 pt-2">
      {event.isPaid && event.permissions.includes('managePayments') ? (
        <>
          <FeeTotalsCard event={event} />
          <FeeFilterChips
            participantsByFilter={participantsByFilter}
            value={filter}
            onChange={setSelectedFilter}
          />
        </>
      ) : (
        <AttendanceCard event={event} activeParticipants={participantsByFilter.all} />
      )}
    </View>
  );

  return (
    <>
      {participants.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={(text) => {
            setSearchText(text);
            setSelectedFilter('all');
          }}
          className="mx-4 my-1"
        />
      )}
      <VirtualList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.userId)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        // The keyboard would cover results below the header.
        ListHeaderComponent={searchText ? null : header}
        ListEmptyComponent={
          <Text color="foreground-muted" className="py-8 text-center">
            {t('noMatch', { text: searchText })}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      />
      {selectedParticipant && (
        <ParticipantSheets
          event={event}
          participant={selectedParticipant}
          isMenuOpen={isMenuOpen}
          onMenuClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
