/** @import { ImportField } from './import-schemas.js' */
import { fold } from '../text.js';

/**
 * What offices write, in the form that `simplify` gives, the surest first. Each field's own
 * labels are among them, so that an export can be imported.
 * @type {Record<ImportField, RegExp[]>}
 */
export const SPELLINGS = {
  reference: [
    /^(case |file )?ref(erence)?( dossier| number| no)?$/,
    /^((n|no|num|numero) )?dossier( n| no)?$|^(case|file)( number| no| id)?$/,
    /^(n|no|num|numero|ref|reference|code) (locataire|contrat|bail|compte)$|^account (number|no)$/,
  ],
  court: [/^(court( name)?|juridiction|jurisdiction|tribunal)$/],
  creditorName: [
    /^(nom )?(creditor|creancier)( ?name)?$/,
    /^(nom )?(client|claimant|demandeur|bailleur|landlord)$/,
  ],
  debtorName: [
    /^(nom (et )?(prenom )?)?debiteur$|^debtor( ?name| surname| last name)?$/,
    /^(nom )?(defendant|defendeur|locataire|tenant)( name)?$/,
    /^(nom( famille| (et )?prenoms?| complet)?|prenom (et )?nom|surname|(last |family |full )?name)$/,
  ],
  address: [
    /^(debtor|tenant) (address|street)( line 1| 1)?$|^(add?resse|rue) (debiteur|locataire)$/,
    /^add?resse?( postale| complete| line 1| ligne 1| ?1)?$/,
    /^(street( name| address)?|(nom |libelle )?(rue|voie))$/,
  ],
  amountDue: [
    /^(amount ?due|(montant|somme|total|solde|reste|restant) due?|balance due)$/,
    /^(amount|montant|somme|balance|solde|creance|montant creance|impayes?|dette|arrears)$/,
  ],
  debtorPhone: [
    /^(debtor )?((n|no|numero) )?((tele)?phone|tel)( number| no)?( debiteur| locataire)?$/,
    /^(debtor )?((tel|telephone) )?(mobile|portable|gsm)( debiteur| locataire)?$/,
  ],
  accessNotes: [/^(access( notes)?|(notes? )?acces)$/],
};

/** Columns that complete a field: without them an address would silently lose its number or town. */
const PARTS = /** @type {const} */ ([
  ['firstName', 'debtorName', /^(prenoms?|first name|given name|forename)$/],
  [
    'houseNumber',
    'address',
    /^((n|no|num|numero)( (dans )?(rue|voie))?|(house |street )?(number|no))$/,
  ],
  ['numberSuffix', 'address', /^(bis( ter)?|rep|(indice )?repetition)$/],
  ['streetType', 'address', /^type voie$/],
  ['moreStreet', 'address', /^(add?resse?( line| ligne)? ?[23]|complement( adresse)?|lieu dit)$/],
  ['postcode', 'address', /^(post(al)? ?code|zip( ?code)?|code postal|c ?p)( (et )?ville)?$/],
  ['town', 'address', /^(city|town|ville|commune|localite)$/],
  ['country', 'address', /^(country|pays)$/],
  [
    'door',
    'accessNotes',
    /^(digicode|interphone|(door|entry) code|code (porte|acces)|building|floor|flat|apartment|(n |no )?(bat(iment)?|escalier|etage|porte|app?t|appartement)|residence)$/,
  ],
]);

const OF_THE_DEBTOR = /^(debtor|tenant) | (debiteur|locataire)$/;

/**
 * "Montant de la créance (€)" becomes "montant creance".
 * @param {string} heading
 */
export const simplify = (heading) =>
  fold(heading.slice(0, 100))
    .replace(/\(.*?\)|\[.*?\]|'s\b/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(?:(?:du|de|des|la|d|l) (?=\w)|(?:en |in )?(?:eur|euros?|mad|dhs?|ttc)\b)/g, '')
    .trim();

/**
 * The part of a field that a heading names, if any, and whether it says that it is the debtor's.
 * @param {string} heading
 */
export function partOf(heading) {
  const simple = simplify(heading);
  const bare = simple.replace(OF_THE_DEBTOR, '');
  const found = PARTS.find(([, , pattern]) => pattern.test(bare));
  return found && { name: found[0], field: found[1], namesDebtor: bare !== simple };
}

/** @typedef {(typeof PARTS)[number][0]} Part */

/**
 * How many different fields a row names.
 * @param {string[]} cells
 */
export function countNamedFields(cells) {
  const simple = cells.map(simplify);
  return Object.values(SPELLINGS).filter((patterns) =>
    patterns.some((pattern) => simple.some((text) => pattern.test(text))),
  ).length;
}
