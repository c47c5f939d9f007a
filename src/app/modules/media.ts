import type { AppModule } from './app-module';

export const mediaModule: AppModule = {
  screens: [],
};
