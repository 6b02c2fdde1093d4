export const en = {
  title: 'Sign in',
  intro: 'Enter your work e-mail and we will send you a one-time code.',
  email: 'Work e-mail',
  sendCode: 'Send me a code',
  haveCode: 'I already have a code',
  noSignUp: 'Your organization creates accounts. For help, contact your administrator.',
  codeTitle: 'Check your e-mail',
  codeIntro: 'Enter the six-digit code sent to {{email}}. It lasts ten minutes.',
  linkTitle: 'Confirm it is you',
  linkIntro: 'You are about to sign in as {{email}}.',
  code: 'Sign-in code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherEmail: 'Use another e-mail',
  ended: {
    expired: 'Your sign-in has ended. Sign in again.',
    disabled: 'Access disabled.',
    unreadable:
      'This device could not read your sign-in just now. Nothing has been erased. Try again, or sign in.',
    forbidden: 'Your access has changed. Sign in again.',
  },
  councils: {
    title: 'Choose a council',
    intro: 'Each council has its own cases, tasks and roles. You can switch from your profile.',
    current: 'Current',
    signOut: 'Sign out',
  },
  errors: {
    no_account: 'No account. Contact your administrator.',
    access_disabled: 'Access disabled.',
    code_invalid: 'This code is wrong or has expired. Check it, or ask for a new one.',
    mail_failed: 'The e-mail could not be sent. Try again, or contact your administrator.',
  },
};

/** @type {typeof en} */
export const fr = {
  title: 'Connexion',
  intro: 'Saisissez votre e-mail professionnel pour recevoir un code à usage unique.',
  email: 'E-mail professionnel',
  sendCode: 'Recevoir un code',
  haveCode: 'J’ai déjà un code',
  noSignUp:
    'Les comptes sont créés par votre organisation. Pour toute aide, contactez votre administrateur.',
  codeTitle: 'Consultez votre messagerie',
  codeIntro: 'Saisissez le code à six chiffres envoyé à {{email}}. Il est valable dix minutes.',
  linkTitle: 'Confirmez que c’est vous',
  linkIntro: 'Vous allez vous connecter en tant que {{email}}.',
  code: 'Code de connexion',
  submit: 'Se connecter',
  resend: 'Envoyer un nouveau code',
  resent: 'Un nouveau code vous a été envoyé.',
  otherEmail: 'Utiliser un autre e-mail',
  ended: {
    expired: 'Votre session a pris fin. Reconnectez-vous.',
    disabled: 'Accès désactivé.',
    unreadable:
      'Cet appareil n’a pas pu lire votre session. Rien n’a été effacé. Réessayez, ou reconnectez-vous.',
    forbidden: 'Vos droits ont changé. Reconnectez-vous.',
  },
  councils: {
    title: 'Choisir un conseil',
    intro:
      'Chaque conseil a ses propres dossiers, tâches et rôles. Vous pourrez en changer depuis votre profil.',
    current: 'Actuel',
    signOut: 'Se déconnecter',
  },
  errors: {
    no_account: 'Aucun compte. Contactez votre administrateur.',
    access_disabled: 'Accès désactivé.',
    code_invalid: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    mail_failed: 'L’e-mail n’a pas pu être envoyé. Réessayez ou contactez votre administrateur.',
  },
};
