import type { AppModule } from './app-module';

export const staffModule: AppModule = {
  screens: [],
};
