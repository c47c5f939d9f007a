import { startPlanSync } from '../sync/start-plan-sync';
import type { AppModule } from './app-module';

export const planModule: AppModule = {
  screens: [
    {
      name: 'PlanMap',
      path: 'events/:eventId/plan',
      getComponent: () => require('@/pages/plan/plan-map').PlanMapPage,
    },
  ],
  subscribe: startPlanSync,
};
