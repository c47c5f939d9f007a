import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetFeeTotals, type Event } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Card, Skeleton, Text } from '@/shared/ui';

export function FeeTotalsCard({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const { data: totals, isLoading } = useGetFeeTotals(event.id);
  if (!totals) return isLoading && <Skeleton shape="card" height={113} className="mt-2" />;

  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, event.currency);
  const details: string[] = [
    t('payments.outstanding', { amount: formatAmount(totals.outstandingMinor) }),
  ];
  if (totals.refundPendingMinor > 0) {
    details.push(t('payments.refundsPending', { amount: formatAmount(totals.refundPendingMinor) }));
  }

  return (
    <Card variant="hero" className="mt-2 gap-0.5">
      <Text variant="label" color="on-hero-muted">
        {t('payments.collected')}
      </Text>
      <Text variant="hero" color="on-hero" isTabular>
        {formatAmount(totals.collectedMinor)}
      </Text>
      <Text variant="label" color="on-hero-muted">
        {details.join(' · ')}
      </Text>
    </Card>
  );
}
