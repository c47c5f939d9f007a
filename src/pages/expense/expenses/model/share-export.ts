import { exportExpenses, type Event } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { showErrorToast } from '@/shared/lib/run-request';

const EXPORT_TIMEOUT_MS = 120_000;

export async function shareExport(event: Event): Promise<void> {
  try {
    const csv = String(
      await exportExpenses(event.id, { responseType: 'text', timeout: EXPORT_TIMEOUT_MS }),
    );
    await getDevice().sharing.shareTextFile({
      fileName: i18n.t('expense:export.fileName', { title: event.title }),
      mimeType: 'text/csv',
      // Decoding can drop the byte order mark, without which Excel does not read the file as UTF-8.
      content: csv.replace(/^\ufeff?/, '\ufeff'),
    });
  } catch (error) {
    showErrorToast(error);
  }
}
