import type { AppModule } from './app-module';

export const locationModule: AppModule = {
  screens: [],
};
