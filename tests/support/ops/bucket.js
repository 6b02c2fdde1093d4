import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { eventually, freePort, launch } from './program.js';

export const hasSeaweed = !spawnSync('weed', ['version']).error;

const [accessKeyId, secretAccessKey] = ['made-up-id', 'made-up-secret'];

/** A real S3 server (SeaweedFS) on loopback. `newBucket` gives the settings of an empty bucket. */
export async function startSeaweed(folder) {
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: 'owm', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(`${folder}/s3.json`, JSON.stringify({ identities }));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const options = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 100,
    'volume.minFreeSpace': 0,
    'filer.localSocket': `${folder}/filer.sock`,
    s3: true,
    's3.config': `${folder}/s3.json`,
    's3.localSocket': `${folder}/s3.sock`,
    's3.port.iceberg': 0,
  };
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const program = launch('weed', ['server', ...flags], { cwd: folder });

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  const succeeds = (command) =>
    eventually(() => client.send(command).catch(() => false), 'S3 answered');

  return {
    async newBucket() {
      const Bucket = `owm-${randomUUID()}`;
      await succeeds(new CreateBucketCommand({ Bucket }));
      await succeeds(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'yes' }));
      return {
        S3_ENDPOINT: endpoint,
        S3_BUCKET: Bucket,
        S3_ACCESS_KEY_ID: accessKeyId,
        S3_SECRET_ACCESS_KEY: secretAccessKey,
      };
    },
    stop: () => program.stop('SIGKILL'),
  };
}
