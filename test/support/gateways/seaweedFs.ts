// ─── SeaweedFS for tests: takes the stand-in store's place in the stack ──────

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { AwsClient } from 'aws4fetch';

import { LOOPBACK, PORTS } from '#dev/addresses';
import type { StartPart } from '#dev/stack/context';
import { requireProgram } from '#dev/stack/prerequisites';
import { startProgram } from '#dev/stack/program';
import { eventually } from '../eventually';

const OPTIONS = {
  dir: '.',
  ip: LOOPBACK,
  'master.peers': 'none',
  'master.telemetry': false,
  'master.volumeSizeLimitMB': 64,
  // Its usual port is the Firestore emulator's.
  'volume.port': 9340,
  'volume.max': 100,
  'volume.minFreeSpace': 0,
  'volume.preStopSeconds': 0,
  'filer.localSocket': 'filer.sock',
  s3: true,
  's3.config': 'identities.json',
  's3.localSocket': 's3.sock',
  's3.port': PORTS.media,
  's3.port.iceberg': 0,
};

export const startSeaweedFs: StartPart = async ({ dataFolder, settings }) => {
  const { MEDIA_BUCKET_URL, MEDIA_ACCESS_KEY: accessKey, MEDIA_SECRET_KEY: secretKey } = settings;
  const folder = join(dataFolder, 'seaweedfs');
  const owner = { name: 'owner', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  mkdirSync(folder);
  writeFileSync(join(folder, OPTIONS['s3.config']), JSON.stringify({ identities: [owner] }));

  const stop = await startProgram({
    name: 'SeaweedFS',
    command: requireProgram('weed'),
    args: ['server', ...Object.entries(OPTIONS).map(([name, value]) => `-${name}=${value}`)],
    cwd: folder,
    logFile: join(dataFolder, 'seaweedfs.log'),
    readyWhen: /Start Seaweed S3 API Server/,
  });

  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
  });
  const createBucket = () => client.fetch(MEDIA_BUCKET_URL, { method: 'PUT' }).catch(() => null);
  await eventually(async () => (await createBucket())?.ok);
  return stop;
};
