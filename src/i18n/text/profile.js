export const en = {
  signOut: 'Sign out',
  switch: 'Switch',
  switchCouncil: 'Switch council',
  languageHint: 'Also used on your other devices, and for your notifications.',
  languageNotSaved: 'Changed on this device only. Your account will follow once you are online.',
  help: 'Help',
  supportNote:
    'For help, contact your organization’s administrator or the official support channels.',
  yourData: 'Your data',
  policy: { title: 'Privacy policy', readAt: 'The browser did not open. Read it at {{url}}' },
  privacyNote: 'Your position is read only when you check in, and is never used for advertising.',
  unsent: {
    drafts: { one: '{{count}} draft is not finished', other: '{{count}} drafts are not finished' },
    title: { one: '{{count}} change is not sent yet', other: '{{count}} changes are not sent yet' },
    message:
      'Unsent work stays on this device. The office will not see it until you sign in here again.',
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  devices: {
    title: 'Signed-in devices',
    current: 'This device',
    unnamed: 'Unnamed device',
    lastUsed: 'Last used {{when}}',
    signOut: 'Sign out',
    confirm: 'Sign it out',
    confirmTitle: 'Sign this device out?',
    confirmMessage:
      '{{name}} loses access now. It clears its saved records the next time it connects.',
    done: '{{name}} is signed out.',
  },
  deletion: {
    title: 'Data deletion',
    request: 'Request data deletion',
    intro:
      'An administrator of {{council}} will answer your request. If it is accepted, your access to this council ends, and this cannot be undone.',
    send: 'Send the request',
    sent: 'Your request has been sent.',
    askedOn: 'Asked on {{date}}',
    status: { pending: 'Waiting', done: 'Completed', rejected: 'Rejected' },
    goes: 'What is deleted',
    identity: 'Name, e-mail address and gender',
    positions: 'The position, distance and accuracy of every check-in',
    devices: 'Devices, notifications and exports',
    stays: 'What stays',
    records:
      'Cases, history, money and the result and time of each check-in, under “Former member”',
    notes: 'Typed notes, attached files and earlier backups',
    elsewhere: 'Membership of any other council, with the account that it needs',
  },
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  signOut: 'Se déconnecter',
  switch: 'Changer',
  switchCouncil: 'Changer de conseil',
  languageHint: 'Sert aussi sur vos autres appareils et pour vos notifications.',
  languageNotSaved: 'Modifiée sur cet appareil seulement. Votre compte suivra une fois en ligne.',
  help: 'Aide',
  supportNote:
    'Pour toute aide, contactez l’administration de votre organisation ou l’assistance officielle.',
  yourData: 'Vos données',
  policy: {
    title: 'Politique de confidentialité',
    readAt: 'Le navigateur ne s’est pas ouvert. Lisez-la sur {{url}}',
  },
  privacyNote: 'Votre position n’est lue que lors d’un pointage, et ne sert jamais à la publicité.',
  unsent: {
    drafts: { one: '{{count}} brouillon inachevé', other: '{{count}} brouillons inachevés' },
    title: {
      one: '{{count}} modification non envoyée',
      other: '{{count}} modifications non envoyées',
    },
    message:
      'Le travail non envoyé reste sur cet appareil. L’étude ne le verra qu’à votre prochaine connexion ici.',
    confirm: 'Se déconnecter quand même',
    stay: 'Rester',
  },
  devices: {
    title: 'Appareils connectés',
    current: 'Cet appareil',
    unnamed: 'Appareil sans nom',
    lastUsed: 'Utilisé {{when}}',
    signOut: 'Déconnecter',
    confirm: 'Le déconnecter',
    confirmTitle: 'Déconnecter cet appareil ?',
    confirmMessage:
      '{{name}} perd son accès dès maintenant. Il effacera ses dossiers enregistrés dès qu’il sera en ligne.',
    done: 'Appareil déconnecté : {{name}}.',
  },
  deletion: {
    title: 'Suppression des données',
    request: 'Demander la suppression de mes données',
    intro:
      'L’administration de {{council}} répondra à votre demande. Si elle est acceptée, votre accès à ce conseil prend fin, sans retour possible.',
    send: 'Envoyer la demande',
    sent: 'Votre demande a été envoyée.',
    askedOn: 'Demande du {{date}}',
    status: { pending: 'En attente', done: 'Traitée', rejected: 'Refusée' },
    goes: 'Ce qui est supprimé',
    identity: 'Nom, adresse e-mail et genre',
    positions: 'La position, la distance et la précision de chaque pointage',
    devices: 'Appareils, notifications et exports',
    stays: 'Ce qui reste',
    records:
      'Dossiers, historique, montants, résultat et heure de chaque pointage, sous « Ancien membre »',
    notes: 'Notes saisies, pièces jointes et sauvegardes antérieures',
    elsewhere: 'L’appartenance à tout autre conseil, avec le compte qu’elle nécessite',
  },
  errors: {},
};
