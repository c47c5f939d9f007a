import type { ServerModule } from '../../server-module.ts';

export const participantsModule: ServerModule = { routes: [] };
