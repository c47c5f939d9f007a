import type { ServerModule } from '../../server-module.ts';
import { balanceRoutes } from './balances/routes.ts';
import { findDueRecurrencesJob, repeatExpenseJob } from './recurrences/jobs.ts';
import { recurrenceRoutes } from './recurrences/routes.ts';
import { expenseRoutes } from './routes.ts';
import { settlementRoutes } from './settlements/routes.ts';

export { addLedgerRecords, type LedgerRecords } from './add-ledger-records.ts';
export { calculateTransfers } from './balances/calculate-transfers.ts';
export { participantBalancesColumn } from './balances/repository.ts';
export { currencyBalanceSchema, type CurrencyBalance } from './balances/schemas.ts';
export { hasOpenBalance } from './balances/service.ts';
export { mergeLedgerMembers } from './merge/service.ts';
export { MAX_LEDGER_VOLUME_MINOR } from './post-ledger-entries.ts';
export { MAX_TITLE_LENGTH } from './schemas.ts';

export const expensesModule: ServerModule = {
  routes: [...expenseRoutes, ...balanceRoutes, ...settlementRoutes, ...recurrenceRoutes],
  jobs: [findDueRecurrencesJob, repeatExpenseJob],
};
