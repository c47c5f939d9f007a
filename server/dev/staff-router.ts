import { Router } from 'express';

import { updateStaffStatus } from '../src/commands/staff-status.ts';

/** `PUT /dev/staff/<address>` does what `npm run staff -- grant` does, for the app's tests. */
export function createStaffRouter(databaseUrl: string): Router {
  return Router().put('/dev/staff/:address', async (request, response) => {
    await updateStaffStatus(databaseUrl, request.params.address, true);
    response.status(204).end();
  });
}
