import { hintsIn, labelsIn } from '../../../domain/cases/case-fields.js';
import { IMPORT_MESSAGES } from '../../../domain/imports/import-problems.js';
import { LIMITS } from '../../../domain/limits.js';

const megabytes = LIMITS.importBytes / 2 ** 20;

export const en = {
  title: 'Import cases',
  choose: 'Choose a file',
  reading: 'Reading the file…',
  another: 'Another file',
  import: 'Import',
  commit: { one: 'Import 1 case', other: 'Import {{count}} cases' },
  fields: labelsIn('en'),
  guide: {
    intro:
      'Choose a CSV or Excel (XLSX) file with one case per row. You check the rows before anything is saved.',
    columns: 'Columns it reads',
    reference: 'Not yet used in this council, such as 00123',
    court: 'The court’s name',
    creditorName: 'A person or a company',
    debtorName: 'First and last names may be in two columns',
    address: 'Postcode and town may have their own columns',
    amountDue: 'Such as 1,250.50 or 1 250,50 €',
    ...hintsIn('en'),
    limits: `Headings may be in English or French, in any order. Other columns are left out. Up to {{rows}} rows and ${megabytes} MB.`,
  },
  summary: {
    ready: { one: '1 case is ready to import', other: '{{count}} cases are ready to import' },
    none: 'No row can be imported',
    unsaved: 'Nothing is saved until you confirm.',
    faulty: {
      one: '1 row will be left out. You can correct it and import the file again: no case is made twice.',
      other:
        '{{count}} rows will be left out. You can correct them and import the file again: no case is made twice.',
    },
    unmatched: 'Say which column holds what',
    missing: 'Still to choose: {{fields}}.',
  },
  otherSheets: 'Only the sheet “{{sheet}}” was read. Not read: {{others}}.',
  columns: {
    title: 'Columns',
    review: 'Check the columns',
    allMatched: 'Every column was recognised',
    leftOut: 'Left out: {{columns}}',
    hide: 'Hide',
    numbered: 'Column {{number}}',
    ignored: 'Left out',
    question: 'What does “{{column}}” hold?',
  },
  faultyRows: 'Rows left out',
  goodRows: 'Cases to import',
  line: 'Line {{line}}',
  fieldError: '{{field}}: {{problem}}',
  showMore: { one: 'Show 1 more', other: 'Show {{count}} more' },
  unlisted: 'And {{number}} more.',
  done: {
    created: { one: '1 case imported', other: '{{count}} cases imported' },
    skipped: { one: '1 row was left out.', other: '{{count}} rows were left out.' },
    next: 'Imported addresses are not verified yet. Agents can check in only at a verified address.',
    handOut: { one: 'Hand out the case', other: 'Hand out {{count}} cases' },
    verify: 'Verify addresses',
    records: 'Go to Records',
    another: 'Import another file',
  },
  errors: { ...IMPORT_MESSAGES, import_unopened: 'The file could not be opened. Choose it again.' },
};

/** @type {typeof en} */
export const fr = {
  title: 'Importer des dossiers',
  choose: 'Choisir un fichier',
  reading: 'Lecture du fichier…',
  another: 'Autre fichier',
  import: 'Importer',
  commit: { one: 'Importer 1 dossier', other: 'Importer {{count}} dossiers' },
  fields: labelsIn('fr'),
  guide: {
    intro:
      'Choisissez un fichier CSV ou Excel (XLSX) avec un dossier par ligne. Vous vérifiez les lignes avant tout enregistrement.',
    columns: 'Colonnes lues',
    reference: 'Pas encore utilisée dans ce conseil, par exemple 00123',
    court: 'Le nom du tribunal ou de la cour',
    creditorName: 'Une personne ou une société',
    debtorName: 'Nom et prénom peuvent occuper deux colonnes',
    address: 'Code postal et ville peuvent avoir leur colonne',
    amountDue: 'Par exemple 1 250,50 € ou 1250.50',
    ...hintsIn('fr'),
    limits: `Les en-têtes peuvent être en français ou en anglais, dans n’importe quel ordre. Les autres colonnes sont ignorées. Jusqu’à {{rows}} lignes et ${megabytes} Mo.`,
  },
  summary: {
    ready: { one: '1 dossier prêt à importer', other: '{{count}} dossiers prêts à importer' },
    none: 'Aucune ligne ne peut être importée',
    unsaved: 'Rien n’est enregistré avant votre confirmation.',
    faulty: {
      one: '1 ligne sera écartée. Vous pouvez la corriger et réimporter le fichier : aucun dossier n’est créé deux fois.',
      other:
        '{{count}} lignes seront écartées. Vous pouvez les corriger et réimporter le fichier : aucun dossier n’est créé deux fois.',
    },
    unmatched: 'Indiquez le contenu des colonnes',
    missing: 'Reste à choisir : {{fields}}.',
  },
  otherSheets: 'Seule la feuille « {{sheet}} » a été lue. Non lues : {{others}}.',
  columns: {
    title: 'Colonnes',
    review: 'Vérifier les colonnes',
    allMatched: 'Toutes les colonnes sont reconnues',
    leftOut: 'Ignorées : {{columns}}',
    hide: 'Masquer',
    numbered: 'Colonne {{number}}',
    ignored: 'Ignorée',
    question: 'Que contient « {{column}} » ?',
  },
  faultyRows: 'Lignes écartées',
  goodRows: 'Dossiers à importer',
  line: 'Ligne {{line}}',
  fieldError: '{{field}} : {{problem}}',
  showMore: { one: 'Afficher 1 autre ligne', other: 'Afficher {{count}} autres lignes' },
  unlisted: 'Et {{number}} de plus.',
  done: {
    created: { one: '1 dossier importé', other: '{{count}} dossiers importés' },
    skipped: { one: '1 ligne a été écartée.', other: '{{count}} lignes ont été écartées.' },
    next: 'Les adresses importées ne sont pas encore vérifiées. Le pointage n’est possible qu’à une adresse vérifiée.',
    handOut: { one: 'Attribuer le dossier', other: 'Répartir {{count}} dossiers' },
    verify: 'Vérifier les adresses',
    records: 'Aller aux dossiers',
    another: 'Importer un autre fichier',
  },
  errors: {
    import_unopened: 'Le fichier n’a pas pu être ouvert. Choisissez-le à nouveau.',
    import_too_large: `Le fichier dépasse ${megabytes} Mo. Scindez-le en plusieurs fichiers.`,
    import_too_many_rows: 'Le fichier dépasse {{limit}} lignes. Scindez-le en plusieurs fichiers.',
    import_too_many_columns:
      'Le fichier dépasse {{limit}} colonnes. Supprimez celles qui sont inutiles.',
    import_unpacks_too_large:
      'Une fois décompressé, le classeur dépasse {{limit}} Mo. Enregistrez sa feuille de dossiers en CSV.',
    import_too_complex:
      'Le fichier demande trop de temps ou de mémoire. Enregistrez ses dossiers dans un nouveau CSV.',
    import_empty: 'Le fichier ne contient aucune ligne à importer.',
    import_wrong_format:
      'Ce fichier n’est ni un CSV ni un XLSX. Enregistrez-le dans l’un de ces formats, sans mot de passe.',
    import_damaged: 'Le classeur est illisible. Ouvrez-le et réenregistrez-le en XLSX ou en CSV.',
    import_open_quote:
      'Un guillemet de la ligne {{line}} n’est jamais refermé. Fermez-le ou retirez-le.',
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
    cell_rounded:
      'Le nombre est en notation scientifique, peut-être arrondi. Écrivez-le en entier.',
    unreadable_characters:
      'Certains caractères sont illisibles. Enregistrez le fichier en « CSV UTF-8 » ou en XLSX.',
  },
};
