import { afterAll } from 'vitest';

import { startLocalSmtpServer } from '../../../dev/local-smtp-server.ts';
import { createTemporaryDatabase } from '../../../dev/temporary-database.ts';
import { startPushGateway } from './push-gateway.ts';
import { startRedis } from './redis.ts';
import { startSeaweedFs } from './seaweedfs.ts';
import { startServerProcess } from './server-process.ts';

/** Starts two production processes that share PostgreSQL, Redis and an S3 bucket. */
export async function startServerPair(environmentOverrides = {}) {
  const database = await createTemporaryDatabase({ withPlaces: true });
  afterAll(() => database.drop());
  const redis = await startRedis();
  afterAll(() => redis.stop());
  const objectStore = await startSeaweedFs();
  afterAll(() => objectStore.close());
  const smtpServer = await startLocalSmtpServer();
  afterAll(() => smtpServer.close());
  const pushGateway = await startPushGateway();
  afterAll(() => pushGateway.close());

  const { endpoint, bucket, credentials } = objectStore.settings;
  const environment = {
    DATABASE_URL: database.url,
    REDIS_URL: redis.url,
    SMTP_URL: smtpServer.url,
    PUSH_GATEWAY_URL: pushGateway.url,
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    ...environmentOverrides,
  };
  const [firstServer, secondServer] = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  afterAll(() => Promise.all([firstServer.close(), secondServer.close()]));

  return { firstServer, secondServer, redis, objectStore, smtpServer, pushGateway };
}
