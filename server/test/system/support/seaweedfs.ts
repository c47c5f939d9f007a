import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';

import { createService, findFreePort } from './service.ts';

const BUCKET = 'wayfolk';
const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const IDENTITY = {
  name: 'test',
  credentials: [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }],
  actions: ['Admin', 'Read', 'List', 'Write'],
};
const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

async function buildArguments(directory, s3Port) {
  return [
    'server',
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.electionTimeout=1s',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=32',
    '-volume.minFreeSpace=0',
    `-filer.localSocket=${join(directory, 'filer.sock')}`,
    '-s3',
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    `-s3.config=${join(directory, 's3.json')}`,
    `-s3.localSocket=${join(directory, 's3.sock')}`,
    ...(await Promise.all(
      INTERNAL_PORT_FLAGS.map(async (flag) => `-${flag}=${await findFreePort()}`),
    )),
  ];
}

/** Starts `weed` from PATH with one bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'wayfolk-seaweedfs-'));
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [IDENTITY] }));
  const port = await findFreePort();
  const settings = {
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    credentials: CREDENTIALS,
  };
  const client = new S3({ ...settings, forcePathStyle: true });

  const service = createService({
    command: 'weed',
    args: await buildArguments(directory, port),
    spawnOptions: { cwd: directory, env: { PATH: process.env.PATH } },
    async checkReadiness() {
      await client
        .headBucket({ Bucket: BUCKET })
        .catch(() => client.createBucket({ Bucket: BUCKET }));
      await client.putObject({ Bucket: BUCKET, Key: 'readiness', Body: Buffer.alloc(100_000) });
    },
  });
  await service.start();

  return {
    settings: { ...settings, bucket: BUCKET },
    async listObjectKeys() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket: BUCKET });
      return Contents.map((object) => object.Key);
    },
    async countMultipartUploads() {
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket: BUCKET });
      return Uploads.length;
    },
    async countParts() {
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket: BUCKET });
      const listings = await Promise.all(
        Uploads.map(({ Key, UploadId }) => client.listParts({ Bucket: BUCKET, Key, UploadId })),
      );
      return listings.flatMap(({ Parts = [] }) => Parts).length;
    },
    async close() {
      await service.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
