/** @import { Language } from '../fields.js' */
/** @import { ImportField, ImportRowError } from './import-schemas.js' */
import { CASE_FIELDS } from '../cases/case-fields.js';
import { FRENCH_FIELD_PROBLEMS } from '../cases/field-problems.js';
import { LIMITS } from '../limits.js';
import { readProblem } from '../refusals.js';

/** The words for what is wrong with an imported file or one of its rows. The app shows the same. */
export const IMPORT_MESSAGES = {
  import_too_large: `The file is larger than ${LIMITS.importBytes / 2 ** 20} MB. Split it into several files.`,
  import_too_many_rows: 'The file has more than {{limit}} rows. Split it into several files.',
  import_too_many_columns:
    'The file has more than {{limit}} columns. Delete those you do not need.',
  import_unpacks_too_large:
    'The workbook unpacks to more than {{limit}} MB. Save its sheet of cases as CSV.',
  import_too_complex:
    'The file takes too much time or memory to read. Save its cases as a new CSV.',
  import_empty: 'The file has no rows to import.',
  import_wrong_format:
    'This is not a CSV, XLSX, XLS or ODS file. Save it as one of these, with no password.',
  import_damaged: 'The workbook cannot be read. Open it and save it again as XLSX or CSV.',
  import_open_quote:
    'A quotation mark on line {{line}} is never closed, or is closed in the middle of a cell. Move it or remove it.',
  import_columns_missing: 'Choose a column for every required field.',
  import_columns_unclear: 'Say what each unclear column holds, or leave it out.',
  import_expired: 'This preview has expired. Choose the file again.',
  column_used_twice: 'The reference, the amount and the phone each take one column.',
  duplicate_in_file: 'Line {{line}} has the same reference.',
  extra_cells:
    'The line has more cells than the headings. Put quotes around values with a separator.',
  not_a_case: 'This looks like a total or a note, not a case: most of its cells are empty.',
  column_missing: 'No column is chosen for this field.',
  already_imported: 'Already imported.',
  street_missing: 'The street is missing.',
  surname_missing: 'The surname is missing.',
  other_currency: 'The amount is in {{found}}, but this council counts in {{currency}}.',
  row_hidden: 'The row is hidden or filtered out. Show it to import it.',
  cell_error: 'The cell holds a spreadsheet error.',
  cell_is_date:
    'The spreadsheet turned this into a date. Format the cell as text and type it again.',
  cell_rounded: 'The number is in scientific notation and may be rounded. Write it out in full.',
  unreadable_characters: 'Some characters cannot be read. Save the file as “CSV UTF-8” or XLSX.',
};

/** @type {typeof IMPORT_MESSAGES} */
export const FRENCH_IMPORT_MESSAGES = {
  import_too_large: `Le fichier dépasse ${LIMITS.importBytes / 2 ** 20} Mo. Scindez-le en plusieurs fichiers.`,
  import_too_many_rows: 'Le fichier dépasse {{limit}} lignes. Scindez-le en plusieurs fichiers.',
  import_too_many_columns:
    'Le fichier dépasse {{limit}} colonnes. Supprimez celles qui sont inutiles.',
  import_unpacks_too_large:
    'Une fois décompressé, le classeur dépasse {{limit}} Mo. Enregistrez sa feuille de dossiers en CSV.',
  import_too_complex:
    'Le fichier demande trop de temps ou de mémoire. Enregistrez ses dossiers dans un nouveau CSV.',
  import_empty: 'Le fichier ne contient aucune ligne à importer.',
  import_wrong_format:
    'Ce fichier n’est pas un CSV, un XLSX, un XLS ou un ODS. Enregistrez-le dans l’un de ces formats, sans mot de passe.',
  import_damaged: 'Le classeur est illisible. Ouvrez-le et réenregistrez-le en XLSX ou en CSV.',
  import_open_quote:
    'Un guillemet de la ligne {{line}} n’est jamais refermé, ou l’est au milieu d’une cellule. Déplacez-le ou retirez-le.',
  import_columns_missing: 'Choisissez une colonne pour chaque champ obligatoire.',
  import_expired: 'Cet aperçu a expiré. Choisissez à nouveau le fichier.',
  column_used_twice: 'La référence, le montant et le téléphone n’occupent chacun qu’une colonne.',
  duplicate_in_file: 'La ligne {{line}} porte la même référence.',
  extra_cells:
    'La ligne a plus de cellules que d’en-têtes. Mettez entre guillemets les valeurs qui contiennent un séparateur.',
  not_a_case:
    'Cette ligne ressemble à un total ou à une note : la plupart de ses cellules sont vides.',
  column_missing: 'Aucune colonne n’est choisie pour ce champ.',
  row_hidden: 'La ligne est masquée ou filtrée. Affichez-la pour l’importer.',
  cell_error: 'La cellule contient une erreur de tableur.',
  cell_is_date:
    'Le tableur en a fait une date. Passez la cellule au format texte et ressaisissez-la.',
  cell_rounded: 'Le nombre est en notation scientifique, peut-être arrondi. Écrivez-le en entier.',
  unreadable_characters:
    'Certains caractères sont illisibles. Enregistrez le fichier en « CSV UTF-8 » ou en XLSX.',
  import_columns_unclear: 'Indiquez le contenu de chaque colonne ambiguë, ou ignorez-la.',
  already_imported: 'Déjà importé.',
  street_missing: 'La rue manque.',
  surname_missing: 'Le nom de famille manque.',
  other_currency: 'Le montant est en {{found}}, alors que ce conseil compte en {{currency}}.',
};

/** What the file of rows left out adds to them. */
export const LEFT_OUT_WORDS = {
  en: { sheet: 'Rows left out', line: 'Original line', cause: 'Why left out', colon: ': ' },
  fr: {
    sheet: 'Lignes écartées',
    line: 'Ligne d’origine',
    cause: 'Cause du rejet',
    colon: '\u00a0: ',
  },
};

/** @type {(words: Record<string, string | undefined>, code: string, params: Record<string, string>) => string | undefined} */
const filledIn = (words, code, params) =>
  words[code]?.replace(/{{(\w+)}}/g, (_, name) => params[name]);

/** @typedef {keyof typeof IMPORT_MESSAGES} ImportProblemCode */

/**
 * @param {string} problem One of the codes above, or a zod issue's message.
 * @param {Record<string, string>} [params]
 * @returns {{ code: string, params: Record<string, string>, message: string }}
 */
export function readImportProblem(problem, params = {}) {
  const message = filledIn(IMPORT_MESSAGES, problem, params);
  return message ? { code: problem, params, message } : readProblem(problem);
}

/** @type {(field: ImportField | null, problem: string, params?: Record<string, string>) => ImportRowError} */
export const rowError = (field, problem, params) => ({
  field,
  ...readImportProblem(problem, params),
});

const FRENCH = { ...FRENCH_FIELD_PROBLEMS, ...FRENCH_IMPORT_MESSAGES };

/** @type {(error: ImportRowError, language: Language) => string} */
export function wordRowError({ field, code, params, message }, language) {
  const cause = (language === 'fr' && filledIn(FRENCH, code, params)) || message;
  if (!field) return cause;
  return `${CASE_FIELDS[field].label[language]}${LEFT_OUT_WORDS[language].colon}${cause}`;
}
