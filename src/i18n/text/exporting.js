// The Export screen's text, under `finance.export`.

export const en = {
  title: 'Export',
  content: 'Content',
  linesOf: 'The lines of one creditor',
  holds: {
    finance: 'The fees, costs, collections and reversals dated in this period.',
    creditors: 'What was billed, spent and collected for each creditor in this period.',
    cases: 'The cases opened in this period.',
    tasks: 'The tasks due in this period.',
  },
  coversAll: 'The file covers the whole office, with every column.',
  partial: 'This file will be partial',
  ownOnlyBecause: {
    finance:
      'It holds only the lines of the cases that you created or have a task on: your role does not see the others.',
    creditors:
      'It counts only the cases that you created or have a task on: your role does not see the others.',
    cases:
      'It holds only the cases that you created or have a task on: your role does not see the others.',
    tasks: 'It holds only the tasks assigned to you: your role does not see other people’s.',
  },
  withoutParties: 'Party names are left out: your role does not see them.',
  withoutAmounts: 'So are the amounts due.',
  wholeOffice: 'Whole office',
  ownOnly: {
    finance: 'Your cases only',
    creditors: 'Your cases only',
    cases: 'Your cases only',
    tasks: 'Your tasks only',
  },
  format: 'Format',
  xlsx: 'Excel workbook',
  xlsxMeans: 'XLSX. Dates and amounts are typed, and 0012 stays 0012',
  comma: 'For Excel in English',
  commaMeans: 'CSV, comma-separated, 1250.50',
  semicolon: 'For Excel in French',
  semicolonMeans: 'CSV, semicolon-separated, 1250,50',
  submit: 'Export {{format}}',
  list: {
    cases: { one: '{{rows}} case', other: '{{rows}} cases' },
    tasks: { one: '{{rows}} task', other: '{{rows}} tasks' },
    asShown: 'The list as you left it: its search, its filters and its order.',
    cut: 'Only a period of it',
    made: 'From a list',
    lost: 'A reload does not keep the list’s search. This exports a whole period: to export the list, open it again.',
  },
  preparing: 'Preparing the file…',
  progress: '{{done}} of {{all}} rows',
  recent: 'Your exports of the past hour',
  ready: {
    one: '{{rows}} row · ready until {{until}}',
    other: '{{rows}} rows · ready until {{until}}',
  },
  failed: 'Failed',
  download: 'Download: {{name}}',
};

/** @type {typeof en} */
export const fr = {
  title: 'Exporter',
  content: 'Contenu',
  linesOf: 'Les écritures d’un créancier',
  holds: {
    finance: 'Les honoraires, frais, encaissements et extournes datés de cette période.',
    creditors: 'Le facturé, les frais et l’encaissé de chaque créancier sur cette période.',
    cases: 'Les dossiers ouverts pendant cette période.',
    tasks: 'Les tâches dont l’échéance tombe dans cette période.',
  },
  coversAll: 'Le fichier couvre toute l’étude, avec toutes les colonnes.',
  partial: 'Ce fichier sera partiel',
  ownOnlyBecause: {
    finance:
      'Il ne contient que les écritures des dossiers que vous avez créés ou sur lesquels vous avez une tâche : votre rôle ne voit pas les autres.',
    creditors:
      'Il ne compte que les dossiers que vous avez créés ou sur lesquels vous avez une tâche : votre rôle ne voit pas les autres.',
    cases:
      'Il ne contient que les dossiers que vous avez créés ou sur lesquels vous avez une tâche : votre rôle ne voit pas les autres.',
    tasks:
      'Il ne contient que les tâches qui vous sont attribuées : votre rôle ne voit pas celles des autres.',
  },
  withoutParties: 'Les noms des parties n’y figurent pas : votre rôle ne les voit pas.',
  withoutAmounts: 'Les montants dus non plus.',
  wholeOffice: 'Toute l’étude',
  ownOnly: {
    finance: 'Vos dossiers seulement',
    creditors: 'Vos dossiers seulement',
    cases: 'Vos dossiers seulement',
    tasks: 'Vos tâches seulement',
  },
  format: 'Format',
  xlsx: 'Classeur Excel',
  xlsxMeans: 'XLSX. Dates et montants sont typés, et 0012 reste 0012',
  comma: 'Pour Excel en anglais',
  commaMeans: 'CSV, séparateur virgule, 1250.50',
  semicolon: 'Pour Excel en français',
  semicolonMeans: 'CSV, séparateur point-virgule, 1250,50',
  submit: 'Exporter en {{format}}',
  list: {
    cases: { one: '{{rows}} dossier', other: '{{rows}} dossiers' },
    tasks: { one: '{{rows}} tâche', other: '{{rows}} tâches' },
    asShown: 'La liste telle que vous l’avez laissée : recherche, filtres et ordre.',
    cut: 'Une période seulement',
    made: 'Depuis une liste',
    lost: 'Un rechargement ne garde pas la recherche de la liste. Ceci exporte toute une période : pour exporter la liste, rouvrez-la.',
  },
  preparing: 'Préparation du fichier…',
  progress: '{{done}} lignes sur {{all}}',
  recent: 'Vos exports de la dernière heure',
  ready: {
    one: '{{rows}} ligne · disponible jusqu’à {{until}}',
    other: '{{rows}} lignes · disponible jusqu’à {{until}}',
  },
  failed: 'Échec',
  download: 'Télécharger : {{name}}',
};
