import type { ServerModule } from '../../server-module.ts';
import { balanceRoutes } from './balances/routes.ts';
import { expenseRoutes } from './routes.ts';
import { settlementRoutes } from './settlements/routes.ts';

export { participantBalancesColumn } from './balances/repository.ts';
export { currencyBalanceSchema, type CurrencyBalance } from './balances/schemas.ts';
export { hasOpenBalance } from './balances/service.ts';

export const expensesModule: ServerModule = {
  routes: [...expenseRoutes, ...balanceRoutes, ...settlementRoutes],
};
