import type { ServerModule } from '../../server-module.ts';
import { verificationRoutes } from './routes.ts';

export const verificationModule: ServerModule = { routes: verificationRoutes };
