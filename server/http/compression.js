import { constants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';

/**
 * Compresses the JSON and CSV of the routes that are added after it.
 * @param {import('fastify').FastifyInstance} api
 */
export async function compressAnswers(api) {
  await api.register(fastifyCompress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    threshold: 400,
    // Higher levels cost far more time than they save bytes.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
    // A page of a list is compressed sooner than it is handed to another thread.
    syncThreshold: 64 * 1024,
  });
}
