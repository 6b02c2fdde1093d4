import { constants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';

/** A route's `compress`, for large answers that are seldom asked for and wait on a slow link. */
export const TIGHT_COMPRESSION = {
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } },
  zlibOptions: { level: 6 },
};

/**
 * Compresses the JSON and CSV of the routes that are added after it.
 * @param {import('fastify').FastifyInstance} api
 */
export async function compressAnswers(api) {
  await api.register(fastifyCompress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    threshold: 400,
    // On an everyday answer, higher levels cost far more time than they save bytes.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
    // A page of a list is compressed sooner than it is handed to another thread.
    syncThreshold: 64 * 1024,
  });
}
