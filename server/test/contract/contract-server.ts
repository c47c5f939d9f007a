import { startTestServer } from '../support/test-server.ts';

export async function startContractServer() {
  const { url, context, codeSender } = await startTestServer({
    withPlaces: true,
    // Recognition takes seconds, and the receipts module tests the real engine.
    adapters: { ocrEngine: { recognizeLines: async () => ['TOTAL 12.50'] } },
  });
  return { url, db: context.db, pool: context.pool, getLastCode: codeSender.getLastCode };
}
