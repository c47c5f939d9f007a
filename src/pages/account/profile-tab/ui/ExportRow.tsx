import { onlineManager, useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createOfflineError, getAuthorizationHeaders } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { getToday } from '@/shared/lib/dates';
import { showErrorToast } from '@/shared/lib/run-request';
import { ListRow, Spinner } from '@/shared/ui';

/** The export goes directly to a file, because years of pings do not fit in JavaScript memory. */
async function shareAccountExport(): Promise<void> {
  // A failed native download does not report its cause.
  if (!onlineManager.isOnline()) throw createOfflineError();

  const { apiUrl, mediaCache, sharing } = getDevice();
  const fileUri = await mediaCache.downloadFile(`wayfolk-data-${getToday()}.json`, {
    uri: `${apiUrl}/me/export`,
    headers: getAuthorizationHeaders(),
    onProgress: () => undefined,
  });
  await sharing.shareLocalFile(fileUri, 'application/json');
}

export function ExportRow(): ReactNode {
  const { t } = useTranslation('account');
  const { mutate, isPending } = useMutation({
    mutationFn: shareAccountExport,
    onError: showErrorToast,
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
