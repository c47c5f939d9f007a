import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceiptScan } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, Spinner, Text } from '@/shared/ui';

export function ScanStatus({ query }: { query: UseQueryResult<ReceiptScan> }): ReactNode {
  const { t } = useTranslation(['expense', 'common']);

  if (query.isPaused)
    return <Banner tone="warning" icon={CloudOff} message={t('receipt.offline')} />;
  if (query.isFetching) {
    return (
      <View className="flex-row items-center gap-2 rounded-control bg-surface px-3 py-[9px]">
        <Spinner color="primary" />
        <Text aria-live="polite" variant="label" className="flex-1">
          {t('receipt.reading')}
        </Text>
      </View>
    );
  }
  if (!query.data) {
    const action = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
    return <Banner tone="warning" message={getErrorMessage(query.error)} action={action} />;
  }
  if (query.data.totalMinor === null)
    return <Banner tone="warning" message={t('receipt.unreadable')} />;
  return (
    <Banner
      tone="primary"
      icon={ScanLine}
      message={t(query.data.date ? 'receipt.read' : 'receipt.noDate')}
    />
  );
}
