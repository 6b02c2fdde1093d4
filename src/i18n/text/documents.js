export const en = {
  report: 'Visit report (PDF)',
  reports: 'Visit reports (PDF)',
  receipt: 'Receipt (PDF)',
  statement: 'Client statement (PDF)',
  goesOn: 'You can close this. The file will wait for an hour on the Export screen.',
  ready: { one: 'The report is ready.', other: 'The {{count}} reports are ready, in one file.' },
  download: 'Download again',
  close: 'Close',
  progress: '{{done}} of {{all}} reports',
  readyUntil: {
    one: '{{rows}} report · ready until {{until}}',
    other: '{{rows}} reports · ready until {{until}}',
  },
  errors: {
    too_many_visits: 'One file holds at most {{limit}} visits and check-ins. Choose fewer tasks.',
    too_many_photos_to_print: 'One file holds at most {{limit}} photos. Choose fewer tasks.',
    statement_too_long:
      'A statement holds at most {{limit}} files. Choose a shorter period, or export this client’s cases as a spreadsheet.',
    selection_grew: 'These tasks now hold more than one file can. Choose fewer.',
    documents_waiting: 'The server is making other documents. Try again in a few seconds.',
  },
};

/** @type {typeof en} */
export const fr = {
  report: 'Rapport de visite (PDF)',
  reports: 'Rapports de visite (PDF)',
  receipt: 'Reçu (PDF)',
  statement: 'Relevé client (PDF)',
  goesOn: 'Vous pouvez fermer. Le fichier vous attendra une heure sur l’écran Exporter.',
  ready: {
    one: 'Le rapport est prêt.',
    other: 'Les {{count}} rapports sont prêts, en un seul fichier.',
  },
  download: 'Télécharger à nouveau',
  close: 'Fermer',
  progress: '{{done}} rapports sur {{all}}',
  readyUntil: {
    one: '{{rows}} rapport · disponible jusqu’à {{until}}',
    other: '{{rows}} rapports · disponible jusqu’à {{until}}',
  },
  errors: {
    too_many_visits:
      'Un fichier contient au plus {{limit}} visites et pointages. Choisissez moins de tâches.',
    too_many_photos_to_print:
      'Un fichier contient au plus {{limit}} photos. Choisissez moins de tâches.',
    statement_too_long:
      'Un relevé contient au plus {{limit}} dossiers. Réduisez la période, ou exportez les dossiers de ce client en tableur.',
    selection_grew: 'Ces tâches dépassent désormais la taille d’un fichier. Choisissez-en moins.',
    documents_waiting: 'Le serveur prépare d’autres documents. Réessayez dans quelques secondes.',
  },
};
