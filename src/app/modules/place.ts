import type { AppModule } from './app-module';

export const placeModule: AppModule = {
  screens: [],
};
