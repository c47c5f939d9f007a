import type { AppModule } from './app-module';

export const plannerModule: AppModule = {
  screens: [],
};
