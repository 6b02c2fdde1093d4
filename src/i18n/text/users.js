export const en = {
  new: 'New user',
  search: 'Name, e-mail or role',
  nobody: 'Nobody matches',
  only: { active: 'Active accounts', deactivated: 'Deactivated accounts' },
  status: {
    active: { male: 'Active', female: 'Active' },
    deactivated: { male: 'Deactivated', female: 'Deactivated' },
  },
  user: {
    title: 'User',
    edit: 'Edit user',
    create: 'Create and invite',
    since: 'Member since',
    fullName: 'Full name',
    emailHint: 'The invitation and sign-in codes are sent here.',
    emailChangeHint: 'A new address signs this person out on every device.',
    gender: 'Gender',
    genderHint: 'Titles and status labels agree with it.',
    genders: { male: 'Man', female: 'Woman' },
    shownAs: 'Title shown: {{title}}',
    invite: {
      title: 'Send the invitation again',
      message: 'It goes to {{email}}, and explains how to sign in.',
      confirm: 'Send',
    },
    reactivate: {
      title: 'Reactivate the account',
      message: '{{name}} will be able to sign in again, with the same role.',
      confirm: 'Reactivate',
      done: '{{name}} can sign in again.',
      notYours:
        'This role has permissions that you lack, so another administrator must reactivate it.',
    },
    recordDeletion: {
      title: 'Record a deletion request',
      message: 'Use this when {{name}} has asked outside the app. Nothing is deleted yet.',
      confirm: 'Record',
      done: 'The request is recorded.',
    },
  },
  invitation: {
    sent: 'An invitation was sent to {{email}}.',
    sending: 'The mail server has not yet taken the invitation to {{email}}.',
    delayed: 'The invitation to {{email}} could not be sent. It will be tried again for a day.',
    failed: 'The mail server refused the invitation to {{email}}. Check the address.',
    notSent: 'Invitation not sent',
  },
  deactivate: {
    title: 'Deactivate the account',
    effect:
      'Access ends at once, and each device clears its saved records when it next connects. The history stays, and the account can be reactivated later.',
    self: 'This is your own account. You will be signed out.',
    cannotUndo:
      'This role has permissions that you lack, so only another administrator can undo this.',
    confirm: 'Deactivate',
    withHandOver: 'Hand over and deactivate',
    done: { male: '{{name}} is deactivated.', female: '{{name}} is deactivated.' },
  },
  handOver: {
    openTasks: 'Open tasks',
    unfinished: 'Unfinished tasks',
    to: 'Hand the tasks ({{tasks}}) over to',
    nobody: 'Nobody',
    otherwise:
      'Choose a colleague below to take the unfinished tasks, or they wait for a manager to reassign them.',
    none: 'There are no unfinished tasks to hand over.',
    askManager: 'Ask a manager to reassign any unfinished tasks: your role does not manage them.',
  },
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  new: 'Nouveau compte',
  search: 'Nom, e-mail ou rôle',
  nobody: 'Personne ne correspond',
  only: { active: 'Comptes actifs', deactivated: 'Comptes désactivés' },
  status: {
    active: { male: 'Actif', female: 'Active' },
    deactivated: { male: 'Désactivé', female: 'Désactivée' },
  },
  user: {
    title: 'Compte',
    edit: 'Modifier le compte',
    create: 'Créer et inviter',
    since: 'Membre depuis le',
    fullName: 'Nom complet',
    emailHint: 'L’invitation et les codes de connexion y sont envoyés.',
    emailChangeHint: 'Une nouvelle adresse déconnecte cette personne de tous ses appareils.',
    gender: 'Genre',
    genderHint: 'Les titres et les statuts s’accordent avec lui.',
    genders: { male: 'Homme', female: 'Femme' },
    shownAs: 'Titre affiché : {{title}}',
    invite: {
      title: 'Renvoyer l’invitation',
      message: 'Elle sera envoyée à {{email}}, et explique comment se connecter.',
      confirm: 'Envoyer',
    },
    reactivate: {
      title: 'Réactiver le compte',
      message: '{{name}} pourra de nouveau se connecter, avec le même rôle.',
      confirm: 'Réactiver',
      done: '{{name}} peut de nouveau se connecter.',
      notYours:
        'Ce rôle a des droits que vous n’avez pas : un autre administrateur doit réactiver ce compte.',
    },
    recordDeletion: {
      title: 'Enregistrer une demande de suppression',
      message:
        'À utiliser si {{name}} en a fait la demande hors de l’application. Rien n’est encore supprimé.',
      confirm: 'Enregistrer',
      done: 'La demande est enregistrée.',
    },
  },
  invitation: {
    sent: 'Une invitation a été envoyée à {{email}}.',
    sending: 'Le serveur de messagerie n’a pas encore pris l’invitation pour {{email}}.',
    delayed: 'L’invitation pour {{email}} n’a pas pu partir. Nous réessaierons pendant un jour.',
    failed: 'Le serveur de messagerie a refusé l’invitation pour {{email}}. Vérifiez l’adresse.',
    notSent: 'Invitation non envoyée',
  },
  deactivate: {
    title: 'Désactiver le compte',
    effect:
      'L’accès prend fin aussitôt, et chaque appareil efface ses dossiers enregistrés dès qu’il est en ligne. L’historique reste, et le compte pourra être réactivé.',
    self: 'Il s’agit de votre propre compte. Votre session prendra fin.',
    cannotUndo:
      'Ce rôle a des droits que vous n’avez pas : seul un autre administrateur pourra revenir en arrière.',
    confirm: 'Désactiver',
    withHandOver: 'Transmettre et désactiver',
    done: { male: '{{name}} est désactivé.', female: '{{name}} est désactivée.' },
  },
  handOver: {
    openTasks: 'Tâches à faire',
    unfinished: 'Tâches inachevées',
    to: 'Transmettre les tâches ({{tasks}}) à',
    nobody: 'Personne',
    otherwise:
      'Choisissez ci-dessous qui reprend les tâches ; sinon, elles attendront d’être réattribuées.',
    none: 'Aucune tâche à transmettre.',
    askManager: 'Faites réattribuer ses tâches par la direction : votre rôle ne les gère pas.',
  },
  errors: {},
};
