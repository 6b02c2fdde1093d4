export const en = {
  title: 'Held records',
  hint: 'Field work waits here when its task is unknown, or its author has left.',
  status: { held: 'To review', filed: 'Filed', dismissed: 'Dismissed' },
  none: {
    held: 'Nothing to review',
    filed: 'Nothing was filed',
    dismissed: 'Nothing was dismissed',
  },
  more: 'Show more',
  waiting: {
    one: '1 held record waits to be filed.',
    other: '{{count}} held records wait to be filed.',
  },
  review: 'Review',
  cause: {
    task_unknown: 'The server has no such task for this person, as happens after a restore.',
    author_unknown: 'Recorded under an account that a restore undid.',
    author_left: 'Handed in after this person’s access had ended.',
    may_not_collect: 'A payment taken by someone whose role did not allow it when it arrived.',
    case_archived: 'A payment on an archived case. Reopen the case, then file it.',
    receipt_repeated: 'A payment whose receipt number was already used. It may be the same one.',
  },
  file: 'File on a task',
  noTask: 'No task matches',
  noTaskHint: 'If the task was lost, create it again, then come back here.',
  confirm: 'File on {{task}}?',
  confirmHint:
    'It joins the timeline under its author’s name, for good. The task’s status does not change.',
  booksPayment: 'Its payment is booked on that task’s case.',
  voidsPayment: 'Its payment will not be booked, and its receipt becomes void.',
  confirmLabel: 'File',
  filed: 'Filed on the task.',
  dismiss: 'Dismiss',
  dismissTitle: 'Dismiss this record?',
  dismissHint: 'It will be on no task. It stays readable under Dismissed, with your reason.',
  dismissed: 'Record dismissed.',
  withManager: 'Left with your manager',
  withManagerHint: 'The server could not place this work. It is safe, and a manager will file it.',
  otherCouncils: 'In your other councils',
  handIn: {
    sending: {
      one: 'Handing in 1 unsent change. Keep the app open and connected.',
      other: 'Handing in {{count}} unsent changes. Keep the app open and connected.',
    },
    done: {
      one: 'Your unsent change was handed in to the council that you left.',
      other: 'Your {{count}} unsent changes were handed in to the council that you left.',
    },
    deleted: {
      one: '1 item could not be handed in and was deleted: a case’s draft or file, or an unreadable photo.',
      other:
        '{{count}} items could not be handed in and were deleted: drafts or files of cases, or unreadable photos.',
    },
    nothingKept: 'This device keeps nothing of your work there.',
    refused: {
      one: '1 unsent change could not be handed in, and stays on this device. Sign in here again to send it.',
      other:
        '{{count}} unsent changes could not be handed in, and stay on this device. Sign in here again to send them.',
    },
  },
  leftWork: {
    stays:
      'This device still holds work recorded under this address. It will be sent if an administrator gives you access again.',
    delete: 'Delete it from this device',
    confirmTitle: 'Delete this work?',
    confirmHint:
      'Visits, notes, photos and drafts that were never sent will be lost for good. If in doubt, ask your manager first.',
    deleted: 'Deleted from this device.',
  },
  errors: { held: 'Held for a manager, and not applied.' },
};

/** @type {typeof en} */
export const fr = {
  title: 'Éléments en suspens',
  hint: 'Le travail de terrain attend ici quand sa tâche est inconnue ou que son auteur est parti.',
  status: { held: 'À traiter', filed: 'Classés', dismissed: 'Écartés' },
  none: { held: 'Rien à traiter', filed: 'Rien n’a été classé', dismissed: 'Rien n’a été écarté' },
  more: 'Afficher la suite',
  waiting: {
    one: '{{count}} élément en suspens attend d’être classé.',
    other: '{{count}} éléments en suspens attendent d’être classés.',
  },
  review: 'Examiner',
  cause: {
    task_unknown:
      'Le serveur ne connaît pas cette tâche pour cette personne, par exemple après une restauration.',
    author_unknown: 'Saisi sous un compte qu’une restauration a effacé.',
    author_left: 'Remis après la fin de l’accès de cette personne.',
    may_not_collect:
      'Paiement encaissé par une personne dont le rôle ne le permettait pas à son arrivée.',
    case_archived: 'Paiement sur un dossier archivé. Rouvrez le dossier, puis classez-le.',
    receipt_repeated: 'Paiement dont le numéro de reçu a déjà servi. Il peut s’agir du même.',
  },
  file: 'Classer sur une tâche',
  noTask: 'Aucune tâche ne correspond',
  noTaskHint: 'Si la tâche a été perdue, recréez-la, puis revenez ici.',
  confirm: 'Classer sur {{task}} ?',
  confirmHint:
    'Il rejoint définitivement l’historique, au nom de son auteur. Le statut de la tâche ne change pas.',
  booksPayment: 'Son paiement est comptabilisé sur le dossier de cette tâche.',
  voidsPayment: 'Son paiement ne sera pas comptabilisé, et son reçu sera annulé.',
  confirmLabel: 'Classer',
  filed: 'Classé sur la tâche.',
  dismiss: 'Écarter',
  dismissTitle: 'Écarter cet élément ?',
  dismissHint: 'Il ne figurera sur aucune tâche. Il reste lisible sous Écartés, avec votre motif.',
  dismissed: 'Élément écarté.',
  withManager: 'Remis à votre responsable',
  withManagerHint:
    'Le serveur n’a pas pu rattacher ce travail. Il est conservé, et un responsable le classera.',
  otherCouncils: 'Dans vos autres conseils',
  handIn: {
    sending: {
      one: 'Remise de {{count}} modification non envoyée. Gardez l’application ouverte et connectée.',
      other:
        'Remise de {{count}} modifications non envoyées. Gardez l’application ouverte et connectée.',
    },
    done: {
      one: 'Votre modification non envoyée a été remise au conseil que vous avez quitté.',
      other:
        'Vos {{count}} modifications non envoyées ont été remises au conseil que vous avez quitté.',
    },
    deleted: {
      one: '{{count}} élément n’a pas pu être remis et a été supprimé : brouillon ou fichier de dossier, ou photo illisible.',
      other:
        '{{count}} éléments n’ont pas pu être remis et ont été supprimés : brouillons ou fichiers de dossiers, ou photos illisibles.',
    },
    nothingKept: 'Cet appareil ne garde rien de votre travail pour ce conseil.',
    refused: {
      one: '{{count}} modification non envoyée n’a pas pu être remise, et reste sur cet appareil. Reconnectez-vous ici pour l’envoyer.',
      other:
        '{{count}} modifications non envoyées n’ont pas pu être remises, et restent sur cet appareil. Reconnectez-vous ici pour les envoyer.',
    },
  },
  leftWork: {
    stays:
      'Cet appareil garde du travail saisi sous cette adresse. Il sera envoyé si un administrateur rétablit votre accès.',
    delete: 'Le supprimer de cet appareil',
    confirmTitle: 'Supprimer ce travail ?',
    confirmHint:
      'Les visites, notes, photos et brouillons jamais envoyés seront définitivement perdus. Dans le doute, demandez d’abord à votre responsable.',
    deleted: 'Supprimé de cet appareil.',
  },
  errors: { held: 'Remis à un responsable, sans être appliqué.' },
};
