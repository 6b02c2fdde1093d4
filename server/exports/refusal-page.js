/** @import { FastifyError, FastifyReply, FastifyRequest } from 'fastify' */
import { PRIVATE_PRODUCT_NOTICE } from '../../domain/labels.js';
import { sendError } from '../http/errors.js';
import { Refusal } from '../http/refusal.js';

const WORDS = {
  en: {
    title: 'This link no longer works',
    body: 'An export’s link lasts one hour, and only while its owner may read the file. Export it again in the app.',
    link: 'Open Export',
    notice: PRIVATE_PRODUCT_NOTICE.en,
  },
  fr: {
    title: 'Ce lien ne fonctionne plus',
    body: 'Le lien d’un export dure une heure, et seulement tant que son auteur peut lire le fichier. Refaites l’export dans l’application.',
    link: 'Ouvrir Exporter',
    notice: PRIVATE_PRODUCT_NOTICE.fr,
  },
};

/** @param {keyof typeof WORDS} language */
function page(language) {
  const { title, body, link, notice } = WORDS[language];
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<main style="font: 1rem/1.5 system-ui, sans-serif; max-width: 32rem; margin: 15vh auto; padding: 0 1rem">
<h1 style="font: 600 1.5rem Georgia, serif">${title}</h1>
<p>${body}</p>
<p><a href="/export">${link}</a></p>
<p><small>${notice}</small></p>
</main>
</html>`;
}

/**
 * A person who opens a dead link in a browser gets a page. Programs get the usual JSON.
 * @type {(error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void}
 */
export function explainDeadLink(error, request, reply) {
  const { accept, 'accept-language': languages } = request.headers;
  const isDead = error instanceof Refusal && [403, 404].includes(error.status);
  if (!isDead || !accept?.includes('text/html')) return sendError(error, request, reply);
  const language = languages?.startsWith('fr') ? 'fr' : 'en';
  reply.status(error.status).type('text/html; charset=utf-8').send(page(language));
}
