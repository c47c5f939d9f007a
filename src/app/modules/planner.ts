import type { AppModule } from './app-module';

export const plannerModule: AppModule = {
  screens: [
    {
      name: 'Planner',
      path: 'planner',
      getComponent: () => require('@/pages/planner/prompt').PlannerPage,
    },
    {
      name: 'PlannerResult',
      getComponent: () => require('@/pages/planner/result').PlannerResultPage,
    },
  ],
};
