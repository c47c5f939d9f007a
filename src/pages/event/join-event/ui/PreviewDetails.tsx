import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEventDateTime, getOriginLabel } from '@/entities/event';
import type { InvitePreview } from '@/shared/api';
import { formatWeekdayDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { Card, Divider, ListRow } from '@/shared/ui';

export function PreviewDetails({ preview }: { preview: InvitePreview }): ReactNode {
  const { t } = useTranslation(['event', 'plan']);
  const { startAt, endAt, timezone, priceMinor, currency, sessionDates = [] } = preview;

  return (
    <Card padding="rows">
      <ListRow
        icon={CalendarDays}
        title={t('join.startsOn', { date: formatEventDateTime(startAt, timezone) })}
        subtitle={t('join.endsOn', { date: formatEventDateTime(endAt, timezone) })}
      />
      <Divider />
      {sessionDates.length > 1 && (
        <>
          <ListRow
            icon={Repeat}
            title={t('plan:summary.sessions', { count: sessionDates.length })}
            subtitle={sessionDates.map((date) => formatWeekdayDate(date)).join(', ')}
          />
          <Divider />
        </>
      )}
      <ListRow icon={MapPin} title={preview.originLabel} subtitle={getOriginLabel(preview.type)} />
      <Divider />
      <ListRow
        icon={Users}
        title={t('going', { count: preview.participantCount })}
        subtitle={t('detail.organiser', { name: preview.organiserName })}
      />
      {preview.isPaid && (
        <>
          <Divider />
          <ListRow
            icon={Ticket}
            title={t('detail.pricePerPerson', { amount: formatMoney(priceMinor, currency) })}
            subtitle={t('join.priceNote')}
          />
        </>
      )}
    </Card>
  );
}
