export const en = {
  banner: {
    offline: 'Offline',
    savedCopy: 'Showing the saved copy',
    waiting: { one: '{{count}} change waiting', other: '{{count}} changes waiting' },
    sending: { one: 'Sending {{count}} change…', other: 'Sending {{count}} changes…' },
    refused: { one: '{{count}} change not applied', other: '{{count}} changes not applied' },
  },
  title: 'Unsent work',
  sendNow: 'Send now',
  allSent: 'Everything is sent',
  allSentHint: 'What you record without a connection waits here, and goes by itself.',
  waiting: 'Waiting to be sent',
  waitingHint: 'Saved on this device. It goes by itself once the server can be reached.',
  notApplied: 'Not applied',
  kind: {
    status: 'Status: {{status}}',
    note: 'Note',
    check_in: 'Check-in',
    visit: 'Visit: {{outcome}}',
    photo: 'Photo',
    case_file: 'File: {{name}}',
  },
  showMore: { one: 'Show {{count}} more', other: 'Show {{count}} more' },
  openTask: 'Open the task',
  openCase: 'Open the case',
  dismiss: 'Dismiss',
  delete: 'Delete',
  confirmDelete: {
    title: 'Delete this for good?',
    message: 'The server did not accept it, so this device holds the only copy.',
  },
  errors: {
    photo_missing: 'The photo is no longer on this device.',
    visit_refused: 'Its visit was not accepted.',
  },
};

/** @type {typeof en} */
export const fr = {
  banner: {
    offline: 'Hors ligne',
    savedCopy: 'Copie enregistrée affichée',
    waiting: {
      one: '{{count}}\u00a0modification en attente',
      other: '{{count}}\u00a0modifications en attente',
    },
    sending: {
      one: 'Envoi de {{count}}\u00a0modification…',
      other: 'Envoi de {{count}}\u00a0modifications…',
    },
    refused: {
      one: '{{count}}\u00a0modification non appliquée',
      other: '{{count}}\u00a0modifications non appliquées',
    },
  },
  title: 'Travail non envoyé',
  sendNow: 'Envoyer maintenant',
  allSent: 'Tout est envoyé',
  allSentHint: 'Ce que vous saisissez sans connexion attend ici, puis part tout seul.',
  waiting: 'En attente d’envoi',
  waitingHint: 'Enregistré sur cet appareil. L’envoi se fera dès que le serveur sera joignable.',
  notApplied: 'Non appliqué',
  kind: {
    status: 'Statut : {{status}}',
    note: 'Note',
    check_in: 'Pointage',
    visit: 'Visite : {{outcome}}',
    photo: 'Photo',
    case_file: 'Fichier : {{name}}',
  },
  showMore: { one: 'Afficher {{count}} autre', other: 'Afficher {{count}} autres' },
  openTask: 'Ouvrir la tâche',
  openCase: 'Ouvrir le dossier',
  dismiss: 'Masquer',
  delete: 'Supprimer',
  confirmDelete: {
    title: 'Supprimer définitivement ?',
    message: 'Le serveur n’a pas accepté cet élément : cet appareil en détient la seule copie.',
  },
  errors: {
    photo_missing: 'La photo n’est plus sur cet appareil.',
    visit_refused: 'Sa visite n’a pas été acceptée.',
  },
};
