import type { AppModule } from './app-module';

export const historyModule: AppModule = {
  screens: [],
};
