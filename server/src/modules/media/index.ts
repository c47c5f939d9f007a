import type { ServerModule } from '../../server-module.ts';
import { cleanUpMediaJob, deleteObjectsJob } from './jobs.ts';
import { mediaRoutes } from './routes.ts';

export { mediaRefSchema, type MediaRef } from './schemas.ts';
export { attachMedia, deleteMedia } from './service.ts';

export const mediaModule: ServerModule = {
  routes: mediaRoutes,
  jobs: [deleteObjectsJob, cleanUpMediaJob],
};
