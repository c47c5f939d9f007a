import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover } from '@/entities/event';
import { useGetFeeTotals, type Event, type FeeTotals } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Card, Skeleton, Text, useIsLargeText } from '@/shared/ui';

const SEGMENT_CLASS_NAMES = {
  retained: 'bg-on-hero',
  refundPending: 'bg-warning-fill',
  outstanding: 'bg-on-hero/30',
};

function TotalsBar({ totals }: { totals: FeeTotals }): ReactNode {
  const { collectedMinor, refundPendingMinor, outstandingMinor } = totals;
  const totalMinor = collectedMinor + outstandingMinor;
  if (totalMinor === 0) return null;

  const segments = [
    { name: 'retained', amountMinor: collectedMinor - refundPendingMinor },
    { name: 'refundPending', amountMinor: refundPendingMinor },
    { name: 'outstanding', amountMinor: outstandingMinor },
  ] as const;
  return (
    <View className="h-2 flex-row gap-0.5">
      {segments
        .filter(({ amountMinor }) => amountMinor > 0)
        .map(({ name, amountMinor }) => (
          <View
            key={name}
            className={`min-w-2 rounded-full ${SEGMENT_CLASS_NAMES[name]}`}
            style={{ flexGrow: amountMinor / totalMinor }}
          />
        ))}
    </View>
  );
}

function LegendItem({
  name,
  label,
}: {
  name: keyof typeof SEGMENT_CLASS_NAMES;
  label: string;
}): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${SEGMENT_CLASS_NAMES[name]}`} />
      <Text variant="label" color="on-hero-muted" isTabular className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function FeeTotalsCard({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event', { keyPrefix: 'payments' });
  const isLargeText = useIsLargeText();
  const { data: totals, isLoading } = useGetFeeTotals(event.id);
  if (!totals) return isLoading && <Skeleton shape="card" height={141} />;

  const { collectedMinor, outstandingMinor, refundPendingMinor } = totals;
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, event.currency);
  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" color="on-hero-muted">
            {t('collected')}
          </Text>
          <Text variant="hero" color="on-hero" isTabular adjustsFontSizeToFit numberOfLines={1}>
            {formatAmount(collectedMinor)}
          </Text>
        </View>
        {!isLargeText && <EventCover event={event} className="h-14 w-14 rounded-control" />}
      </View>
      <TotalsBar totals={totals} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {refundPendingMinor > 0 && (
          <LegendItem
            name="refundPending"
            label={t('refundsPending', { amount: formatAmount(refundPendingMinor) })}
          />
        )}
        <LegendItem
          name="outstanding"
          label={
            outstandingMinor > 0
              ? t('outstanding', { amount: formatAmount(outstandingMinor) })
              : t('nothingOutstanding')
          }
        />
      </View>
    </Card>
  );
}
