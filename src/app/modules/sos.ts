import type { AppModule } from './app-module';

export const sosModule: AppModule = {
  screens: [],
};
