import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '@/shared/ui';

import { getFeeState, type Fee, type FeeState } from '../lib/fee';

const TONES: Record<FeeState, Tone> = {
  none: 'neutral',
  partial: 'warning',
  paid: 'primary',
  refundPending: 'warning',
  refunded: 'neutral',
};

export function FeeBadge({ fee }: { fee: Fee }): ReactNode {
  const { t } = useTranslation('event');
  const state = getFeeState(fee);
  return <Badge tone={TONES[state]} label={t(`payments.statuses.${state}`)} />;
}
