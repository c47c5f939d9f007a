import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatEventDateTime, getOriginLabel } from '@/entities/event';
import type { Event } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Card, SectionHeader, Text, useIsLargeText } from '@/shared/ui';

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={isLargeText ? '' : 'flex-row gap-4'}>
      <Text color="foreground-muted">{label}</Text>
      <Text weight="medium" className={isLargeText ? '' : 'flex-1 text-right'}>
        {value}
      </Text>
    </View>
  );
}

export function DetailsSection({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const navigation = useNavigation();
  const { startAt, endAt, timezone, priceMinor, currency } = event;
  const editAction = {
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
  };

  return (
    <View className="mt-2 gap-3">
      <SectionHeader
        title={t('detail.details')}
        action={
          event.permissions.includes('editEvent') && event.status !== 'cancelled'
            ? editAction
            : undefined
        }
      />
      <Card className="gap-3">
        <DetailRow label={t('detail.start')} value={formatEventDateTime(startAt, timezone)} />
        <DetailRow label={t('detail.end')} value={formatEventDateTime(endAt, timezone)} />
        <DetailRow label={getOriginLabel(event.type)} value={event.origin.label} />
        {event.isPaid && (
          <DetailRow
            label={t('detail.price')}
            value={t('detail.pricePerPerson', { amount: formatMoney(priceMinor, currency) })}
          />
        )}
      </Card>
    </View>
  );
}
