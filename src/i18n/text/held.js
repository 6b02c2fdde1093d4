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
  waitingMore: 'More than {{count}} held records wait to be filed.',
  review: 'Review',
  cause: {
    task_unknown: 'The server has no such task for this person, as happens after a restore.',
    author_unknown: 'Recorded under an account that a restore undid.',
    author_left: 'Handed in after this person’s access had ended.',
  },
  file: 'File on a task',
  noTask: 'No task matches',
  noTaskHint: 'If the task was lost, create it again, then come back here.',
  confirm: 'File on {{task}}?',
  confirmHint:
    'It joins the timeline under its author’s name, for good. The task’s status does not change.',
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
      one: 'Your unsent change was handed in to the council that you left. This device keeps nothing of your work there.',
      other:
        'Your {{count}} unsent changes were handed in to the council that you left. This device keeps nothing of your work there.',
    },
    refused: {
      one: '1 unsent change could not be handed in. It stays on this device until an administrator gives you access again.',
      other:
        '{{count}} unsent changes could not be handed in. They stay on this device until an administrator gives you access again.',
    },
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
  waitingMore: 'Plus de {{count}} éléments en suspens attendent d’être classés.',
  review: 'Examiner',
  cause: {
    task_unknown:
      'Le serveur ne connaît pas cette tâche pour cette personne, par exemple après une restauration.',
    author_unknown: 'Saisi sous un compte qu’une restauration a effacé.',
    author_left: 'Remis après la fin de l’accès de cette personne.',
  },
  file: 'Classer sur une tâche',
  noTask: 'Aucune tâche ne correspond',
  noTaskHint: 'Si la tâche a été perdue, recréez-la, puis revenez ici.',
  confirm: 'Classer sur {{task}} ?',
  confirmHint:
    'Il rejoint définitivement l’historique, au nom de son auteur. Le statut de la tâche ne change pas.',
  confirmLabel: 'Classer',
  filed: 'Classé sur la tâche.',
  dismiss: 'Écarter',
  dismissTitle: 'Écarter cet élément ?',
  dismissHint: 'Il ne figurera sur aucune tâche. Il reste lisible sous Écartés, avec votre motif.',
  dismissed: 'Élément écarté.',
  withManager: 'Remis à votre responsable',
  withManagerHint:
    'Le serveur n’a pas pu rattacher ce travail. Il est conservé, et un responsable le classera.',
  otherCouncils: 'Dans vos autres études',
  handIn: {
    sending: {
      one: 'Remise de {{count}} modification non envoyée. Gardez l’application ouverte et connectée.',
      other:
        'Remise de {{count}} modifications non envoyées. Gardez l’application ouverte et connectée.',
    },
    done: {
      one: 'Votre modification non envoyée a été remise à l’étude que vous avez quittée. Cet appareil ne garde rien de votre travail pour elle.',
      other:
        'Vos {{count}} modifications non envoyées ont été remises à l’étude que vous avez quittée. Cet appareil ne garde rien de votre travail pour elle.',
    },
    refused: {
      one: '{{count}} modification non envoyée n’a pas pu être remise. Elle reste sur cet appareil jusqu’à ce qu’un administrateur rétablisse votre accès.',
      other:
        '{{count}} modifications non envoyées n’ont pas pu être remises. Elles restent sur cet appareil jusqu’à ce qu’un administrateur rétablisse votre accès.',
    },
  },
  errors: { held: 'Remis à un responsable, sans être appliqué.' },
};
