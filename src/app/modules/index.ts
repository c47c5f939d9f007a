import { accountModule } from './account';
import type { AppModule } from './app-module';
import { callModule } from './call';
import { chatModule } from './chat';
import { eventModule } from './event';
import { expenseModule } from './expense';
import { historyModule } from './history';
import { locationModule } from './location';
import { mediaModule } from './media';
import { notificationModule } from './notification';
import { planModule } from './plan';
import { plannerModule } from './planner';
import { sosModule } from './sos';
import { staffModule } from './staff';

/** The order here is also the order of the tabs and of the top bars. */
export const appModules: AppModule[] = [
  eventModule,
  chatModule,
  expenseModule,
  accountModule,
  mediaModule,
  planModule,
  plannerModule,
  notificationModule,
  sosModule,
  callModule,
  locationModule,
  staffModule,
  historyModule,
];

export const screens = appModules.flatMap((appModule) => appModule.screens);
export const tabs = appModules.flatMap((appModule) => appModule.tab ?? []);
