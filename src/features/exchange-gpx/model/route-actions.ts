import {
  deleteImportedRoute,
  getGetImportedRouteQueryKey,
  queryClient,
  setImportedRoute,
  type ImportedRoute,
} from '@/shared/api';
import { getDevice, type PickedDocument } from '@/shared/device';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { runRequest, showErrorToast } from '@/shared/lib/run-request';
import { showToast } from '@/shared/ui';

import { buildRoute } from '../lib/build-route';
import { GpxError } from '../lib/gpx-error';
import { parseGpx } from '../lib/parse-gpx';

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

async function readRoute({
  fileName,
  byteCount,
  readText,
}: PickedDocument): Promise<ImportedRoute> {
  if (byteCount > MAX_FILE_BYTES) {
    throw new GpxError('gpx_too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`, {
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
  }
  // iOS rejects bytes that it cannot decode.
  const text = await readText().catch((error: Error) => {
    throw new GpxError('gpx_encoding', error.message);
  });
  return buildRoute(parseGpx(text), fileName);
}

export async function importRoute(eventId: string): Promise<void> {
  const file = await getDevice().documentPicker.pickDocument().catch(showErrorToast);
  if (!file) return;

  await runRequest({
    async send() {
      const result = await setImportedRoute(eventId, await readRoute(file));
      queryClient.setQueryData(getGetImportedRouteQueryKey(eventId), result);
    },
    successMessage: i18n.t('history:gpx.imported'),
    onError: (error) =>
      showToast(getErrorMessage(error), {
        tone: 'error',
        action: { label: i18n.t('common:actions.retry'), onPress: () => void importRoute(eventId) },
      }),
  });
}

export function removeRoute(eventId: string, { name }: ImportedRoute): Promise<void> {
  return runRequest({
    confirmation: {
      title: i18n.t('history:gpx.removeTitle'),
      message: i18n.t('history:gpx.removeMessage', { name }),
      confirmLabel: i18n.t('history:gpx.removeConfirm'),
      isDestructive: true,
    },
    async send() {
      await deleteImportedRoute(eventId);
      queryClient.setQueryData(getGetImportedRouteQueryKey(eventId), { route: null });
    },
    successMessage: i18n.t('history:gpx.removed'),
  });
}
