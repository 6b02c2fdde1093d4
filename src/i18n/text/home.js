export const en = {
  title: 'Home',
  counts: { open: 'Open', overdue: 'Overdue', today: 'Due today' },
  next: 'Next tasks',
  seeAllTasks: 'See all tasks',
  nothingOpen: 'No open tasks',
  nothingOpenHint: 'New tasks appear here as soon as they are assigned.',
  otherWork: {
    CaseForm: 'Open a case',
    Finance: 'See the finances',
    NewUser: 'Invite a colleague',
  },
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  title: 'Accueil',
  counts: { open: 'À faire', overdue: 'En retard', today: 'Aujourd’hui' },
  next: 'Prochaines tâches',
  seeAllTasks: 'Toutes les tâches',
  nothingOpen: 'Aucune tâche à faire',
  nothingOpenHint: 'Les nouvelles tâches apparaissent ici dès leur attribution.',
  otherWork: {
    CaseForm: 'Ouvrir un dossier',
    Finance: 'Voir les finances',
    NewUser: 'Inviter un collègue',
  },
  errors: {},
};
