/** @import { ImportColumns, ImportField } from './import-schemas.js' */
import { REQUIRED_FIELDS } from '../cases/case-fields.js';
import { IMPORT_FIELDS } from './import-schemas.js';
import { fold } from '../text.js';

/**
 * What offices write, in the form that `simplify` gives, the surest first. Each field's own
 * labels are among them, so that an export can be imported.
 * @type {Record<ImportField, RegExp[]>}
 */
const SPELLINGS = {
  reference: [
    /^(case |file )?ref(erence)?( dossier| number| no)?$/,
    /^((n|no|num|numero) )?dossier( n| no)?$|^(case|file)( number| no| id)?$/,
  ],
  court: [/^(court( name)?|juridiction|jurisdiction|tribunal)$/],
  creditorName: [/^(nom )?(creditor|creancier)( ?name)?$/, /^(client|claimant|demandeur)$/],
  debtorName: [/^(nom )?(debtor|debiteur)( ?name)?$/, /^(defendant|defendeur)$/],
  address: [/^(debtor )?add?resse?( debiteur| postale| line 1| 1)?$/, /^(street|rue)$/],
  amountDue: [
    /^(amount ?due|(montant|somme|total|solde|reste|restant) due?|balance due)$/,
    /^(amount|montant|somme|balance|solde|creance|montant creance)$/,
  ],
  debtorPhone: [
    /^(debtor )?((n|no|numero) )?((tele)?phone|tel)( number| no)?( debiteur)?$/,
    /^(debtor )?(mobile|portable|gsm)( debiteur)?$/,
  ],
  accessNotes: [/^(access( notes)?|(notes? )?acces)$/, /^(digicode|door code|code (porte|acces))$/],
};

/**
 * Columns that complete another: without them an address would silently lose its town.
 * @type {Partial<Record<ImportField, RegExp>>}
 */
const COMPLEMENTS = {
  address:
    /^(debtor )?(post(al)? ?code|zip( code)?|code postal|cp|city|town|ville|commune|add?resse?( line)? [23]|complement( adresse)?)( debiteur)?$/,
  debtorName: /^(prenom( debiteur)?|(debtor )?first name)$/,
};

/**
 * "Montant de la créance (€)" becomes "montant creance".
 * @param {string} heading
 */
const simplify = (heading) =>
  fold(heading.slice(0, 100))
    .replace(/\(.*?\)|\[.*?\]|'s\b/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(?:(?:du|de|des|la|d|l) (?=\w)|(?:en |in )?(?:eur|euros?|ttc)\b)/g, '')
    .trim();

/**
 * A field that two headings claim equally gets neither: the person chooses.
 * @param {string[]} headings
 * @returns {ImportColumns}
 */
export function matchHeadings(headings) {
  const simple = headings.map(simplify);
  /** @param {RegExp} pattern */
  const columnsLike = (pattern) => simple.flatMap((text, at) => (pattern.test(text) ? [at] : []));

  /** @type {ImportColumns} */
  const columns = headings.map(() => null);
  for (const field of IMPORT_FIELDS) {
    const claims = SPELLINGS[field].map(columnsLike).find((found) => found.length > 0);
    if (claims?.length !== 1) continue;
    const complement = COMPLEMENTS[field];
    for (const at of [...claims, ...(complement ? columnsLike(complement) : [])]) {
      columns[at] = field;
    }
  }
  return columns;
}

/** @param {ImportColumns} columns */
export const missingFields = (columns) =>
  REQUIRED_FIELDS.filter((field) => !columns.includes(field));
