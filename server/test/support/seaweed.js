import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

import { eventually } from './client.js';
import { freePorts } from './ports.js';
import { temporaryFolder } from './storage.js';

export const WITHOUT_SEAWEED = Boolean(spawnSync('weed', ['version']).error) && "needs SeaweedFS's weed on PATH";

const [accessKey, secretKey] = ['sample-key', 'sample-secret'];
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);
const FLAGS = [
  '-s3',
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-s3.ip.bind=127.0.0.1',
  '-s3.port.iceberg=0',
  '-master.telemetry=false',
  '-master.volumeSizeLimitMB=16',
  '-volume.max=40',
  '-volume.minFreeSpace=0',
];

/** A real S3 server on loopback. `newBucket(name)` gives the settings that point a server at one. */
export async function startSeaweed() {
  const folder = await temporaryFolder();
  const identities = [{ name: 'tonight', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await freePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}`;
  const places = [
    `-dir=${folder}`,
    '-s3.config=s3.json',
    `-s3.localSocket=${folder}/s3`,
    `-filer.localSocket=${folder}/filer`,
  ];
  const args = ['server', ...FLAGS, ...places, ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`)];
  const child = spawn('weed', args, { cwd: folder, stdio: 'ignore', env: { PATH: process.env.PATH, TMPDIR: folder } });
  const exited = once(child, 'exit');
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
  });

  return {
    async newBucket(Bucket) {
      const probe = { Bucket, Key: 'probe' };
      const untilItWorks = (command) => eventually(() => client.send(command).catch(() => false), 90_000);
      await untilItWorks(new CreateBucketCommand({ Bucket }));
      // SeaweedFS makes a bucket well before it has a volume to write to.
      await untilItWorks(new PutObjectCommand({ ...probe, Body: 'ready?' }));
      await untilItWorks(new DeleteObjectCommand(probe));
      return { S3_BUCKET: Bucket, S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey };
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
