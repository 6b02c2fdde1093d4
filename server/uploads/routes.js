/** @import { FastifyRequest } from 'fastify' */
/** @import { Api } from '../app.js' */
import { idParams } from '../../domain/fields.js';
import {
  MAX_PART_BYTES,
  MAX_UPLOAD_BYTES,
  partQuery,
  uploadStateSchema,
} from '../../domain/uploads.js';
import { Refusal, refuse } from '../http/refusal.js';
import { addPart, receivedBytes, sweepUploads } from './parts.js';

const BYTES = 'application/octet-stream';

/** @param {Pick<FastifyRequest, 'signIn'> & { params: { id: string } }} request */
const uploadOf = ({ signIn, params }) => ({ userId: signIn.userId, uploadId: params.id });

/** @type {import('../app.js').Routes} */
export async function uploadRoutes(parent, context) {
  sweepUploads(context);

  // In a scope of their own, so that no other route takes a raw body.
  await parent.register(async (scope) => {
    /** @type {Api} */
    const api = scope.withTypeProvider();
    // A leaver's photos come this way too.
    const config = /** @type {const} */ ({ access: 'sender' });
    const schema = { params: idParams, response: { 200: uploadStateSchema } };
    api.addContentTypeParser(BYTES, { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    api.get(
      '/uploads/:id',
      { config, schema: { summary: 'How much of your upload has arrived', ...schema } },
      async (request) => ({
        received: await receivedBytes(context.database.db, uploadOf(request)),
      }),
    );

    api.put(
      '/uploads/:id',
      {
        config,
        bodyLimit: MAX_PART_BYTES,
        schema: {
          summary: 'Add the body to your upload, if `offset` is where that ends',
          consumes: [BYTES],
          querystring: partQuery,
          ...schema,
        },
      },
      async (request) => {
        const { body, query } = request;
        if (!Buffer.isBuffer(body) || body.length === 0) {
          throw refuse('required', 'body', `Send the part's bytes, as ${BYTES}.`);
        }
        if (query.offset + body.length > MAX_UPLOAD_BYTES) throw new Refusal(413, 'too_large');
        return { received: await addPart(context, uploadOf(request), query.offset, body) };
      },
    );
  });
}
