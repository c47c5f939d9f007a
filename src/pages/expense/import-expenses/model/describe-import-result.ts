import type { ImportResult } from '@/shared/api';
import { i18n } from '@/shared/i18n';

export function describeImportResult({
  importedRowCount,
  duplicateRowCount,
}: ImportResult): string {
  return importedRowCount > 0 && duplicateRowCount > 0
    ? i18n.t('expense:import.doneWithDuplicates', { importedRowCount, duplicateRowCount })
    : i18n.t('expense:import.done', { count: importedRowCount });
}
