import type { ServerModule } from '../../server-module.ts';
import { planRoutes } from './routes.ts';

export { planDistanceColumn } from './repository.ts';
export { addDays } from './rules.ts';
export { planInputSchema, type PlanInput } from './schemas.ts';
export { loadPlan, savePlan, updatePlan } from './service.ts';

export const plansModule: ServerModule = { routes: planRoutes };
