import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveParticipants } from '@/entities/participant';
import type { Event, Participant } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import { SectionHeader, useRefreshControl } from '@/shared/ui';

import { invalidateParticipants } from '../model/participant-requests';
import { FeeTotalsCard } from './FeeTotalsCard';
import { ParticipantRow } from './ParticipantRow';
import { ParticipantSheets } from './ParticipantSheets';

/** A string is a section's title. */
type Row = Participant | string;

interface ParticipantListProps {
  event: Event;
  participants: Participant[];
}

export function ParticipantList({ event, participants }: ParticipantListProps): ReactNode {
  const { t } = useTranslation('event');
  const refreshControl = useRefreshControl(() => invalidateParticipants(event.id));
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedParticipant = participants.find(({ userId }) => userId === selectedUserId);
  const hasFeeTotals = event.isPaid && event.permissions.includes('managePayments');

  const activeParticipants = listActiveParticipants(participants);
  const removedParticipants = participants.filter(({ status }) => status === 'removed');
  const rows: Row[] = [t('going', { count: activeParticipants.length }), ...activeParticipants];
  if (removedParticipants.length > 0 && event.permissions.includes('manageParticipants')) {
    rows.push(t('participants.former'), ...removedParticipants);
  }

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={row} className="pb-1 pt-4" />;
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

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.userId)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={hasFeeTotals ? <FeeTotalsCard event={event} /> : null}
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
