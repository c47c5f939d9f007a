import type { AppModule } from './app-module';

export const planModule: AppModule = {
  screens: [],
};
