/** @import { RawBuilder } from 'kysely' */
/** @import { Case } from '../../domain/cases/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Tables } from '../db/tables.js' */
import { isAtAddress, wordsToFind } from '../../domain/cases/same-address.js';
import { LIMITS } from '../../domain/limits.js';
import { found } from '../http/refusal.js';
import { amongCasesOf, caseHolder } from './access.js';
import { addressOf, presentCase, readVisibleCases, withAddresses } from './read.js';
import { FEW_CASES, holdsWords } from './search.js';

/** More than the 50 m within which two pins can be one door. */
const NEAR_DEGREES = 0.0005;

/**
 * The other cases at a case's address that this person may see, newest first.
 * @type {(database: Database, actor: Member, id: string) => Promise<Case[]>}
 */
export async function listAtSameAddress({ db, throughIndex }, actor, id) {
  const { address } = found((await readVisibleCases(db, actor, [id]))[0]);
  const words = wordsToFind(address);
  if (words.length === 0) return [];

  /** @type {RawBuilder<Tables['cases']>} */
  const withText = throughIndex('cases', 'cases_by_age');
  let candidates = withAddresses(db.selectFrom(withText.as('c')), actor)
    .where('c.councilId', '=', actor.councilId)
    .where('c.id', '<>', id)
    .where(holdsWords(actor, words));
  if (caseHolder(actor)) candidates = candidates.where(amongCasesOf(actor.id, actor.councilId));
  const { lat } = address;
  if (lat !== null) {
    candidates = candidates.where((eb) =>
      eb('a.lat', 'is', null).or(eb.between('a.lat', lat - NEAR_DEGREES, lat + NEAR_DEGREES)),
    );
  }
  const rows = await candidates.orderBy('c.createdAt', 'desc').limit(FEW_CASES).execute();
  const isThere = isAtAddress(address);
  return rows
    .filter((row) => isThere(addressOf(row)))
    .slice(0, LIMITS.pageSize)
    .map((row) => presentCase(row, actor));
}
