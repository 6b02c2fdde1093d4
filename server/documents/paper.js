/** @import { DocumentKind } from '../../domain/documents/document-rules.js' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import isString from 'lodash/isString.js';
import pickBy from 'lodash/pickBy.js';
import { dateAt } from '../../domain/time.js';
import { selectMembers } from '../people/members.js';
import { documentFormats, quote } from './formats.js';
import { WORDS } from './words.js';

/**
 * @typedef {Awaited<ReturnType<typeof openPaper>>} Paper
 * @typedef {[label: string, value: string]} Fact
 */

/**
 * What every document starts from: the council's letterhead and people, and the language.
 * @param {Db} db
 * @param {Member} actor
 * @param {{ language: Language, now: number }} occasion
 */
export async function openPaper(db, actor, { language, now }) {
  const council = await db
    .selectFrom('councils')
    .select(['name', 'logoKey', 'timeZone', 'currency'])
    .where('id', '=', actor.councilId)
    .executeTakeFirstOrThrow();
  const members = await selectMembers(db).where('m.councilId', '=', actor.councilId).execute();
  const membersById = new Map(members.map((member) => [member.id, member]));
  const words = WORDS[language];
  const format = documentFormats(language, council);
  const { logoKey } = council;

  /** @param {string} userId */
  function signer(userId) {
    const member = membersById.get(userId);
    if (!member) return { name: words.formerMember, title: null };
    return { name: quote(member.fullName), title: quote(member.title) };
  }

  return {
    language,
    words,
    format,
    currency: council.currency,
    today: dateAt(now, council.timeZone),
    signer,
    /** @param {string} userId */
    nameAndTitle: (userId) => Object.values(signer(userId)).filter(Boolean).join(', '),
    /**
     * @template {{ title: string, words: object }} Content
     * @param {DocumentKind} template
     * @param {Content} content
     * @param {string[]} [photoKeys]
     */
    order: (template, content, photoKeys = []) => ({
      template,
      content: {
        ...content,
        language,
        council: { name: quote(council.name), logoKey },
        made: words.made(format.dateTime(now), council.timeZone),
        words: { ...words.everyPage, ...pickBy(content.words, isString) },
      },
      logoKey,
      photoKeys,
      madeAt: now,
    }),
  };
}

/** @type {(pairs: [label: string, value: string | null | false | undefined][]) => Fact[]} */
export const knownFacts = (pairs) =>
  pairs.flatMap(([label, value]) => (value ? [/** @type {Fact} */ ([label, value])] : []));
