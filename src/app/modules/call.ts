import type { AppModule } from './app-module';

export const callModule: AppModule = {
  screens: [],
};
