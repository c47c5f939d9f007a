import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import type { ServerModule } from '../../server-module.ts';

export const healthModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'getHealth',
      summary: 'Check that the server can query its database',
      method: 'get',
      path: '/health',
      access: 'public',
      rateLimitBucket: 'health',
      response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
      async handle({ context }) {
        await context.pool.query('select 1');
        return { status: 'ok' as const };
      },
    }),
  ],
};
