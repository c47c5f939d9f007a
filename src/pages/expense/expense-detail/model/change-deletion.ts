import { changeExpenseOperation, type LocalExpense } from '@/entities/expense';
import { i18n } from '@/shared/i18n';
import { showErrorToast } from '@/shared/lib/run-request';
import { outbox } from '@/shared/outbox';
import { showToast } from '@/shared/ui';

async function enqueueChange(
  action: 'delete' | 'restore',
  localExpense: LocalExpense,
): Promise<void> {
  const { eventId, receiptImage, isDeleted, unsentEntries, ...expense } = localExpense;
  try {
    await outbox.enqueue(changeExpenseOperation, { action, eventId, expense, receiptImage });
  } catch (error) {
    showErrorToast(error);
  }
}

export function enqueueRestore(expense: LocalExpense): void {
  void enqueueChange('restore', expense);
}

export function enqueueDelete(expense: LocalExpense): void {
  showToast(i18n.t('expense:detail.deleted'), {
    action: { label: i18n.t('actions.undo'), onPress: () => enqueueRestore(expense) },
  });
  void enqueueChange('delete', expense);
}
