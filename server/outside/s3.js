/** @import { Settings } from '../settings.js' */
/** @import { FileStore } from './file-store.js' */
import { createReadStream } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { partialOf } from './disk.js';

// The warning is about the SDK's later versions, and this one is pinned.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';

/**
 * @param {NonNullable<Settings['s3']>} s3
 * @param {string} scratchFolder S3 wants a length first, so a stream waits here until it has one.
 * @returns {FileStore}
 */
export function s3Store({ endpoint, bucket: Bucket, region, credentials }, scratchFolder) {
  // All is given, so that the SDK never looks for a profile or asks a cloud's metadata address.
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible stores refuse the checksum trailers that the SDK would otherwise send.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  const place = `The bucket ${Bucket} at ${endpoint}`;
  /** @param {string} key */
  const scratchFileOf = (key) => partialOf(path.join(scratchFolder, path.basename(key)));

  /** @type {(error: Error) => never} */
  function fail(error) {
    throw new Error(`${place} failed (${error.name}: ${error.message}). Check the S3 settings.`);
  }

  /** @type {(Key: string, Body: Buffer | Readable, ContentLength: number) => Promise<void>} */
  async function upload(Key, Body, ContentLength) {
    await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentLength })).catch(fail);
  }

  return {
    place,
    async put(key, content) {
      if (Buffer.isBuffer(content)) return upload(key, content, content.length);
      const file = scratchFileOf(key);
      try {
        await writeFile(file, content, { mode: 0o600 });
        const { size } = await stat(file);
        await upload(key, createReadStream(file), size);
      } finally {
        await rm(file, { force: true });
      }
    },
    async read(Key) {
      const answer = await client
        .send(new GetObjectCommand({ Bucket, Key }))
        .catch((error) => (error.name === 'NoSuchKey' ? undefined : fail(error)));
      return answer?.Body instanceof Readable ? answer.Body : undefined;
    },
    async remove(Key) {
      await rm(scratchFileOf(Key), { force: true });
      await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(fail);
    },
  };
}
