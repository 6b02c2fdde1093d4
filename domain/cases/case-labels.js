/** For the app and exports alike. */
export const CASE_STATUS_LABELS = {
  en: { open: 'Open', in_progress: 'In progress', closed: 'Closed', archived: 'Archived' },
  fr: { open: 'Ouvert', in_progress: 'En cours', closed: 'Clos', archived: 'Archivé' },
};
