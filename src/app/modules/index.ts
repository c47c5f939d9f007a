import { accountModule } from './account';
import type { AppModule } from './app-module';
import { chatModule } from './chat';
import { eventModule } from './event';
import { expenseModule } from './expense';
import { mediaModule } from './media';
import { placeModule } from './place';

/** The order here is also the order of the tabs and of the top bars. */
export const appModules: AppModule[] = [
  eventModule,
  chatModule,
  expenseModule,
  accountModule,
  mediaModule,
  placeModule,
];

export const screens = appModules.flatMap((appModule) => appModule.screens);
export const tabs = appModules.flatMap((appModule) => appModule.tab ?? []);
