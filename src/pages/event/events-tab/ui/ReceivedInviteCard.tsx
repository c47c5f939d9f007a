import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventCover } from '@/entities/event';
import type { ReceivedInvite } from '@/shared/api';
import { formatDateRange } from '@/shared/lib/dates';
import { Card, ListRow, useIsLargeText } from '@/shared/ui';

export function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { eventId, type, startAt, endAt, timezone, token } = invite;
  const dates = formatDateRange(startAt, endAt, { timezone });

  return (
    <Card padding="rows" onPress={() => navigation.navigate('JoinEvent', { token })}>
      <ListRow
        hasChevron
        title={invite.title}
        subtitle={`${dates} · ${t('list.invitedBy', { name: invite.inviterName })}`}
        leading={
          !isLargeText && (
            <EventCover event={{ id: eventId, type }} className="h-12 w-12 rounded-control" />
          )
        }
      />
    </Card>
  );
}
