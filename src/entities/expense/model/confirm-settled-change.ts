import type { EventBalances } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { confirmAction } from '@/shared/ui';

import type { LocalExpense } from './local-expense';

/** Asks first if someone has paid a settlement since `expense` was added. */
export async function confirmSettledChange(
  expense: LocalExpense,
  balances: EventBalances | undefined,
): Promise<boolean> {
  const { createdAt } = expense;
  if (!createdAt || !balances?.lastSettledAt || balances.lastSettledAt < createdAt) return true;
  return confirmAction({
    title: i18n.t('expense:settledWarning.title'),
    message: i18n.t('expense:settledWarning.message'),
    confirmLabel: i18n.t('expense:settledWarning.confirm'),
  });
}
