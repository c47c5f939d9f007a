import type { ServerModule } from '../../server-module.ts';
import { cleanUpMediaJob, deleteObjectsJob } from './jobs.ts';
import { mediaRoutes } from './routes.ts';

export { validateImage } from './image-processing.ts';
export { isMediaDeleted } from './repository.ts';
export { MAX_IMAGE_BYTES } from './rules.ts';
export { mediaRefSchema, type MediaRef } from './schemas.ts';
export { attachMedia, cancelUpload, deleteMedia, deleteUserMedia } from './service.ts';

export const mediaModule: ServerModule = {
  routes: mediaRoutes,
  jobs: [deleteObjectsJob, cleanUpMediaJob],
};
