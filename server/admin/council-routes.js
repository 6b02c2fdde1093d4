/** @import { FastifyContextConfig } from 'fastify' */
import * as z from 'zod';
import { councilSchema } from '../../domain/accounts/account-schemas.js';
import { councilPatch, regionChoicesSchema } from '../../domain/accounts/admin-schemas.js';
import { language } from '../../domain/fields.js';
import { withUpload } from '../http/upload.js';
import { withStoredFiles } from '../jobs/stored-files.js';
import { newFileKey } from '../outside/files.js';
import { administer } from './administer.js';
import { changeCouncil, readCouncil } from './council.js';
import { LOGO_LIMIT, prepareLogo, setLogo } from './logo.js';
import { regionChoices } from './region-choices.js';

/** @type {FastifyContextConfig} */
const config = { flags: ['admin.roles'] };
const response = { 200: councilSchema };

/** @type {import('../app.js').Routes} */
export function councilSettingsRoutes(api, context) {
  const { database } = context;
  /** @param {string} id */
  const answer = (id) => readCouncil(database.db, id);

  api.get(
    '/council',
    { config, schema: { summary: "The council's settings", response } },
    ({ actor }) => answer(actor.councilId),
  );

  api.patch(
    '/council',
    { config, schema: { summary: "Change the council's settings", body: councilPatch, response } },
    (request) =>
      administer(context, request, { apply: (work) => changeCouncil(work, request.body), answer }),
  );

  api.get(
    '/council/choices',
    {
      config,
      schema: {
        summary: 'Time zones, currencies and countries, named in a language',
        querystring: z.object({ language: language.default('en') }),
        response: { 200: regionChoicesSchema },
      },
    },
    ({ query }) => regionChoices(query.language, context.now()),
  );

  api.post(
    '/council/logo',
    {
      config,
      schema: {
        summary: "Replace the council's logo with the multipart field `file`",
        consumes: ['multipart/form-data'],
        response,
      },
    },
    (request) =>
      withUpload(context, request, LOGO_LIMIT, async ({ bytes }) => {
        const logo = await prepareLogo(bytes);
        const key = newFileKey('logos');
        return withStoredFiles(context, { [key]: logo }, (keep) =>
          administer(context, request, {
            upload: logo,
            apply: (work) => keep(work).then(() => setLogo(work, key)),
            answer,
          }),
        );
      }),
  );

  api.delete(
    '/council/logo',
    { config, schema: { summary: "Remove the council's logo", response } },
    (request) => administer(context, request, { apply: (work) => setLogo(work, null), answer }),
  );
}
