export const en = {
  version: 'App version',
  unknownEntry: 'Other activity',
  unknownTarget: 'Update the app to open this.',
  update: {
    app: 'Update this app to {{version}} or later, without uninstalling it. Your work is still sent.',
    page: 'This page is out of date. Reload it: your unsent work is kept.',
  },
  log: {
    share: 'Share the error log',
    hint: 'For support. It holds no names, addresses or notes.',
    failed: 'The log could not be shared.',
  },
  failure: {
    title: 'Last try: {{when}}',
    offline: 'The server did not answer.',
    throttled: 'The server was busy, and asked to wait.',
    server: 'The server had a problem. If this goes on, tell your administrator.',
    storage_full: 'This device is full. Free some space on it.',
    fault:
      'A fault in the app keeps some of this work from going. It stays here and is tried again. Share the error log from Profile with your administrator.',
  },
  reminder: {
    channel: 'Unsent work',
    title: 'Some of your work is not sent yet',
    body: 'Open the app where you have a connection.',
    why: 'This phone can remind you when work stays unsent for some hours.',
    turnOn: 'Remind me',
  },
  devices: {
    title: 'Devices',
    summary: 'App versions and last contact',
    version: 'Version {{version}}',
    noVersion: 'Version not stated',
    lastContact: 'Last contact: {{when}}',
    needsUpdate: 'To update',
    none: 'Nobody is signed in',
  },
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  version: 'Version de l’application',
  unknownEntry: 'Autre activité',
  unknownTarget: 'Mettez l’application à jour pour l’ouvrir.',
  update: {
    app: 'Passez à la version {{version}} ou plus récente, sans désinstaller l’application. Votre travail part toujours.',
    page: 'Cette page n’est plus à jour. Rechargez-la : votre travail non envoyé est conservé.',
  },
  log: {
    share: 'Partager le journal des erreurs',
    hint: 'Pour l’assistance. Il ne contient ni nom, ni adresse, ni note.',
    failed: 'Le journal n’a pas pu être partagé.',
  },
  failure: {
    title: 'Dernier essai : {{when}}',
    offline: 'Le serveur n’a pas répondu.',
    throttled: 'Le serveur était occupé et a demandé d’attendre.',
    server: 'Le serveur a rencontré un problème. Si cela dure, prévenez votre administrateur.',
    storage_full: 'Cet appareil est plein. Libérez de l’espace.',
    fault:
      'Un défaut de l’application retient une partie de ce travail. Il reste ici et l’envoi sera retenté. Depuis Profil, partagez le journal des erreurs avec votre administrateur.',
  },
  reminder: {
    channel: 'Travail non envoyé',
    title: 'Une partie de votre travail n’est pas envoyée',
    body: 'Ouvrez l’application là où vous avez du réseau.',
    why: 'Ce téléphone peut vous prévenir quand du travail attend depuis plusieurs heures.',
    turnOn: 'Me prévenir',
  },
  devices: {
    title: 'Appareils',
    summary: 'Versions de l’application et dernier contact',
    version: 'Version {{version}}',
    noVersion: 'Version non indiquée',
    lastContact: 'Dernier contact : {{when}}',
    needsUpdate: 'À mettre à jour',
    none: 'Personne n’est connecté',
  },
  errors: {},
};
