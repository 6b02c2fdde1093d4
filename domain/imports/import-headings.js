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
    /^(المرجع|رقم الملف)$/,
  ],
  court: [/^(court( name)?|juridiction|jurisdiction|tribunal|المحكمه)$/],
  creditorName: [
    /^(nom )?(creditor|creancier)( ?name)?$|^(اسم )?الداين$/,
    /^(nom )?(client|claimant|demandeur|bailleur|landlord)$/,
  ],
  debtorName: [
    /^(nom (et )?(prenom )?)?debiteur$|^debtor( ?name| surname| last name)?$|^(اسم )?المدين$/,
    /^(nom )?(defendant|defendeur|locataire|tenant)( name)?$/,
    /^(nom( famille| (et )?prenoms?| complet)?|prenom (et )?nom|surname|(last |family |full )?name)$/,
    /^(الاسم (العايلي|الكامل)|اللقب|النسب)$/,
  ],
  address: [
    /^(debtor|tenant) (address|street)( line 1| 1)?$|^(add?resse|rue) (debiteur|locataire)$/,
    /^add?resse?( postale| complete| line 1| ligne 1| ?1)?$|^العنوان$/,
    /^(street( name| address)?|(nom |libelle )?(rue|voie)|domicile|الشارع)$/,
  ],
  amountDue: [
    /^((montant |solde |capital )?(reste|restant) (due?|a payer)|outstanding( balance| amount)?)$/,
    /^(amount ?due|(montant|somme|total|solde|net) (due?|a payer)|balance due|المبلغ المستحق)$/,
    /^(amount|montant|somme|balance|solde|creance|montant creance|impayes?|dette|arrears|المبلغ)$/,
  ],
  debtorPhone: [
    /^(debtor )?((n|no|numero) )?((tele)?phone|tel)( number| no)?( debiteur| locataire)?$|^(رقم )?الهاتف$/,
    /^(tel|telephone) fixe$|^landline$/,
    /^(debtor )?((tel|telephone) )?(mobile|portable|gsm)( debiteur| locataire)?$/,
  ],
  accessNotes: [/^(access( notes)?|(notes? )?acces)$/],
};

/** Columns that complete a field: without them an address would silently lose its number or town. */
const PARTS = /** @type {const} */ ([
  ['firstName', 'debtorName', /^(prenoms?|(first ?|given |fore)names?|الاسم الشخصي)$/],
  [
    'houseNumber',
    'address',
    /^((n|no|num|numero)( (dans )?(rue|voie))?|(house |street |building )?(number|no)|(ال)?رقم)$/,
  ],
  ['numberSuffix', 'address', /^(bis( ter)?|b ?t( ?q)?|(indice )?(rep|repetition))$/],
  ['streetType', 'address', /^type voie$/],
  ['moreStreet', 'address', /^(add?resse?( line| ligne)? ?[2-6]|complement( adresse)?|lieu dit)$/],
  [
    'postcode',
    'address',
    /^(post(al)? ?code|zip( ?code)?|code postal|c ?p)( (et )?ville)?$|^الرمز البريدي$/,
  ],
  ['town', 'address', /^(city|(post )?town( city)?|ville|commune|localite|المدينه)$/],
  ['country', 'address', /^(country|pays|البلد)$/],
  [
    'door',
    'accessNotes',
    /^(digicode|interphone|(door|entry) code|code (porte|acces)|building|floor|flat|apartment|(n |no )?(bat(iment)?|escalier|etage|porte|app?t|appartement)|residence)$/,
  ],
]);

const OF_THE_DEBTOR = /^(debtor|tenant) | (debtor|tenant|debiteur|locataire)$/;
export const THE_DEBTOR = /\b(debtor|tenant|defendant|debiteur|locataire|defendeur)\b|المدين(?!ه)/;
export const ANOTHER_PARTY =
  /\b(creditor|creancier|client|claimant|demandeur|bailleur|landlord|proprietaire|owner|court|tribunal|jurisdiction|juridiction|garant|guarantor|caution|conjoint|spouse|avocat|lawyer|employeur|employer|agence|agency|gestionnaire|siege)\b|الداين|المحكمه/;

const AN_ADDRESS = /\b(add?resse?|rue|street|siege|domicile)\b|عنوان|شارع/;
const LIKE_A_PART =
  /\b(add?resse?|rue|voie|street|house|indice|suffixe?|cp|postal|postcode|zip|ville|commune|distributeur|town|city|prenoms?)\b/;
const NOT_A_HOME = /mail|courriel|electronique|\b(tel|telephone|phone|naissance|birth|insee)\b/;

/** @param {string} simple A heading as `simplify` gives it. */
export const namesAnAddress = (simple) =>
  AN_ADDRESS.test(simple) && !NOT_A_HOME.test(simple) && !partOf(simple);

/**
 * Whether a heading that we do not know may be a piece of the debtor's address or name.
 * @param {string} simple
 */
export const resemblesAPart = (simple) =>
  LIKE_A_PART.test(simple) && !NOT_A_HOME.test(simple) && !ANOTHER_PARTY.test(simple);

/**
 * "Montant de la créance (€)" becomes "montant creance". Brackets stay only to say whose it is.
 * @param {string} heading
 */
export const simplify = (heading) =>
  fold(heading.slice(0, 100))
    .replace(/\(.*?\)|\[.*?\]|'s\b/g, (aside) =>
      THE_DEBTOR.test(aside) || ANOTHER_PARTY.test(aside) ? aside : '',
    )
    .replace(/[^\p{L}0-9]+/gu, ' ')
    .replace(/\b(?:(?:du|de|des|la|d|l) (?=\w)|(?:en |in )?(?:eur|euros?|mad|dhs?|ttc)\b)/g, '')
    .trim();

/**
 * The part of a field that a heading names, if any.
 * @param {string} heading
 */
export function partOf(heading) {
  const bare = simplify(heading).replace(OF_THE_DEBTOR, '');
  const found = PARTS.find(([, , pattern]) => pattern.test(bare));
  return found && { name: found[0], field: found[1] };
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
