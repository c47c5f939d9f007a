import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportAccount } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { getErrorMessage } from '@/shared/i18n';
import { getToday } from '@/shared/lib/dates';
import { ListRow, showToast, Spinner } from '@/shared/ui';

const EXPORT_TIMEOUT_MS = 120_000;

async function shareAccountExport(): Promise<void> {
  const data = await exportAccount({ timeout: EXPORT_TIMEOUT_MS });
  await getDevice().sharing.shareTextFile({
    fileName: `wayfolk-data-${getToday()}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 1),
  });
}

export function ExportRow(): ReactNode {
  const { t } = useTranslation('account');
  const { mutate, isPending } = useMutation({
    mutationFn: shareAccountExport,
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });

  return (
    <ListRow
      icon={Download}
      title={t('dataExport.action')}
      subtitle={t('dataExport.hint')}
      trailing={isPending && <Spinner />}
      hasChevron={false}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}
