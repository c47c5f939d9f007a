import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentCard } from '@/features/settle-payment';
import type { Settlement } from '@/shared/api';
import { SectionHeader } from '@/shared/ui';

export function WaitingSettlements({ settlements }: { settlements: Settlement[] }): ReactNode {
  const { t } = useTranslation('expense');
  if (settlements.length === 0) return null;

  return (
    <View className="-mb-2.5">
      <SectionHeader title={t('tab.waiting')} className="pb-2.5" />
      {settlements.map((settlement) => (
        <PaymentCard key={settlement.id} payment={settlement} caption={settlement.eventTitle} />
      ))}
    </View>
  );
}
