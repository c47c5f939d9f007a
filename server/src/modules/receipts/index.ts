import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { currencySchema } from '../../http/schemas.ts';
import type { ServerModule } from '../../server-module.ts';
import { MAX_IMAGE_BYTES } from '../media/index.ts';
import { scanReceipt } from './service.ts';

export const receiptsModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'scanReceipt',
      summary: 'Read the total and the date from a photo of a receipt',
      method: 'post',
      path: '/receipts/scan',
      access: 'profile',
      query: z.object({ currency: currencySchema }),
      rawBody: { contentType: 'application/octet-stream', bufferLimitBytes: MAX_IMAGE_BYTES },
      response: z
        .object({ totalMinor: z.int().nullable(), date: z.iso.date().nullable() })
        .meta({ id: 'ReceiptScan' }),
      handle: ({ context, query, request }) =>
        scanReceipt(context, request.body ?? Buffer.alloc(0), query.currency),
    }),
  ],
};
