// Changing the plan: due dates, withdrawals, and the questions asked before a likely mistake.

export const en = {
  reschedule: {
    action: 'Move due date',
    title: { one: 'Move the due date', other: 'Move {{count}} due dates' },
    field: 'New due date',
    now: 'Now due: {{due}}',
    submit: 'Move',
    done: { one: 'Due date moved.', other: '{{count}} due dates moved.' },
  },
  withdraw: {
    action: 'Withdraw',
    ofSelection: 'Cancel or withdraw',
    unstarted: {
      title: { one: 'Cancel the task', other: 'Cancel {{count}} tasks' },
      done: { one: 'Task cancelled.', other: '{{count}} tasks cancelled.' },
    },
    started: {
      title: { one: 'Withdraw the task', other: 'Withdraw {{count}} tasks' },
      done: { one: 'Task withdrawn.', other: '{{count}} tasks withdrawn.' },
    },
    mixed: {
      title: { one: 'Cancel or withdraw the task', other: 'Cancel or withdraw {{count}} tasks' },
      done: {
        one: '1 task cancelled or withdrawn.',
        other: '{{count}} tasks cancelled or withdrawn.',
      },
    },
    cancels: {
      one: '1 task has not been started: it is cancelled, and cannot be reopened.',
      other: '{{count}} tasks have not been started: they are cancelled, and cannot be reopened.',
    },
    withdraws: {
      one: '1 started task leaves the open lists and keeps its status. You can undo that.',
      other:
        '{{count}} started tasks leave the open lists and keep their status. You can undo that.',
    },
    told: {
      one: 'The agent is told, and what was recorded is kept.',
      other: 'The agents are told, and what they recorded is kept.',
    },
    cancelSubmit: { one: 'Cancel task', other: 'Cancel tasks' },
    keep: { one: 'Keep the task', other: 'Keep the tasks' },
  },
  reinstate: {
    action: 'Undo withdrawal',
    title: { one: 'Undo the withdrawal', other: 'Undo {{count}} withdrawals' },
    submit: 'Undo',
    effect: 'The work returns to the open lists as it was, and whoever holds it is told.',
    doubles: {
      one: '1 case has been given another open task of the same type.',
      other: '{{count}} cases have been given another open task of the same type.',
    },
    done: { one: 'The task is open again.', other: '{{count}} tasks are open again.' },
  },
  leftOut: {
    one: '1 other selected task stays as it is.',
    other: '{{count}} other selected tasks stay as they are.',
  },
  unchanged: { one: '1 needed no change.', other: '{{count}} needed no change.' },
  nothingChanged: 'Nothing needed to change.',
  withdrawn: 'Withdrawn',
  withdrawnTitle: 'This task has been withdrawn',
  withdrawnMeans: 'No more visits are expected. What was recorded is kept.',
  event: {
    rescheduled: 'Due date moved',
    withdrawn: 'Withdrawn',
    reinstated: 'Withdrawal undone',
  },
  doubles: {
    ofOne: 'This case already has an open “{{type}}” task.',
    found: {
      one: '1 case already has an open “{{type}}” task.',
      other: '{{count}} cases already have an open “{{type}}” task.',
    },
    leftOut: 'Left out: {{references}}',
    included: 'Included all the same: {{references}}',
    include: { one: 'Create a second task anyway', other: 'Create second tasks anyway' },
  },
  onBehalf: {
    in_progress: 'Start {{name}}’s task?',
    in_progressConfirm: 'Start it',
    resumeConfirm: 'Resume it',
    doneConfirm: 'Finish it',
    resume: 'Resume {{name}}’s task?',
    resumeMeans: 'It stays assigned to {{name}}, and the timeline shows that you resumed it.',
    done: 'Finish {{name}}’s task?',
    in_progressMeans:
      'It stays assigned to {{name}}, and the timeline shows that you started it. It can then be withdrawn, but no longer cancelled.',
    doneMeans: 'The timeline shows that you finished it. A finished task cannot be reopened.',
  },
  farMove: {
    title: 'Move the address by {{distance}}?',
    message: 'That is far for a correction. Check that the latitude comes first.',
    swapped:
      'The latitude and the longitude look swapped: the other way round, it moves by {{distance}}.',
    confirm: 'Move it',
    back: 'Check again',
  },
  errors: {
    task_exists:
      'Nothing was created: a task of this type has just been opened on one of these cases. Check the warning, then try again.',
    all_doubled:
      'Nothing to create: a task of this type is already open. Choose another type, or create a second one anyway.',
  },
};

/** @type {typeof en} */
export const fr = {
  reschedule: {
    action: 'Changer l’échéance',
    title: { one: 'Changer l’échéance', other: 'Changer {{count}} échéances' },
    field: 'Nouvelle échéance',
    now: 'Échéance actuelle : {{due}}',
    submit: 'Changer',
    done: { one: 'Échéance changée.', other: '{{count}} échéances changées.' },
  },
  withdraw: {
    action: 'Retirer',
    ofSelection: 'Annuler ou retirer',
    unstarted: {
      title: { one: 'Annuler la tâche', other: 'Annuler {{count}} tâches' },
      done: { one: 'Tâche annulée.', other: '{{count}} tâches annulées.' },
    },
    started: {
      title: { one: 'Retirer la tâche', other: 'Retirer {{count}} tâches' },
      done: { one: 'Tâche retirée.', other: '{{count}} tâches retirées.' },
    },
    mixed: {
      title: { one: 'Annuler ou retirer la tâche', other: 'Annuler ou retirer {{count}} tâches' },
      done: { one: '1 tâche annulée ou retirée.', other: '{{count}} tâches annulées ou retirées.' },
    },
    cancels: {
      one: '1 tâche n’est pas commencée : elle est annulée, et ne pourra pas être rouverte.',
      other:
        '{{count}} tâches ne sont pas commencées : elles sont annulées, et ne pourront pas être rouvertes.',
    },
    withdraws: {
      one: '1 tâche commencée quitte les listes ouvertes et garde son statut. Vous pourrez la rétablir.',
      other:
        '{{count}} tâches commencées quittent les listes ouvertes et gardent leur statut. Vous pourrez les rétablir.',
    },
    told: {
      one: 'L’agent est prévenu, et ses saisies sont conservées.',
      other: 'Les agents sont prévenus, et leurs saisies sont conservées.',
    },
    cancelSubmit: { one: 'Annuler la tâche', other: 'Annuler les tâches' },
    keep: { one: 'Garder la tâche', other: 'Garder les tâches' },
  },
  reinstate: {
    action: 'Rétablir',
    title: { one: 'Rétablir la tâche', other: 'Rétablir {{count}} tâches' },
    submit: 'Rétablir',
    effect:
      'Le travail revient tel quel dans les listes ouvertes, et qui en a la charge est prévenu.',
    doubles: {
      one: '1 dossier a reçu une autre tâche ouverte du même type.',
      other: '{{count}} dossiers ont reçu une autre tâche ouverte du même type.',
    },
    done: { one: 'Tâche rétablie.', other: '{{count}} tâches rétablies.' },
  },
  leftOut: {
    one: '1 autre tâche sélectionnée reste inchangée.',
    other: '{{count}} autres tâches sélectionnées restent inchangées.',
  },
  unchanged: { one: '1 n’avait pas à changer.', other: '{{count}} n’avaient pas à changer.' },
  nothingChanged: 'Il n’y avait rien à changer.',
  withdrawn: 'Retirée',
  withdrawnTitle: 'Cette tâche a été retirée',
  withdrawnMeans: 'Aucune autre visite n’est attendue. Ce qui a été saisi est conservé.',
  event: {
    rescheduled: 'Échéance changée',
    withdrawn: 'Retirée',
    reinstated: 'Rétablie',
  },
  doubles: {
    ofOne: 'Ce dossier a déjà une tâche « {{type}} » ouverte.',
    found: {
      one: '1 dossier a déjà une tâche « {{type}} » ouverte.',
      other: '{{count}} dossiers ont déjà une tâche « {{type}} » ouverte.',
    },
    leftOut: 'Sans nouvelle tâche : {{references}}',
    included: 'Inclus malgré tout : {{references}}',
    include: {
      one: 'Créer quand même une seconde tâche',
      other: 'Créer quand même de secondes tâches',
    },
  },
  onBehalf: {
    in_progress: 'Commencer la tâche attribuée à {{name}} ?',
    in_progressConfirm: 'La commencer',
    resumeConfirm: 'La reprendre',
    doneConfirm: 'La terminer',
    resume: 'Reprendre la tâche attribuée à {{name}} ?',
    resumeMeans:
      'Elle reste attribuée à {{name}}, et l’historique indique que vous l’avez reprise.',
    done: 'Terminer la tâche attribuée à {{name}} ?',
    in_progressMeans:
      'Elle reste attribuée à {{name}}, et l’historique indique que vous l’avez commencée. Elle pourra être retirée, mais plus annulée.',
    doneMeans:
      'L’historique indique que vous l’avez terminée. Une tâche terminée ne peut pas être rouverte.',
  },
  farMove: {
    title: 'Déplacer l’adresse de {{distance}} ?',
    message: 'C’est beaucoup pour une correction. Vérifiez que la latitude vient en premier.',
    swapped:
      'La latitude et la longitude semblent inversées : dans l’autre sens, elle se déplace de {{distance}}.',
    confirm: 'La déplacer',
    back: 'Vérifier',
  },
  errors: {
    task_exists:
      'Rien n’a été créé : une tâche de ce type vient d’être ouverte sur l’un de ces dossiers. Lisez l’avertissement, puis réessayez.',
    all_doubled:
      'Rien à créer : une tâche de ce type est déjà ouverte. Choisissez un autre type, ou créez-en quand même une seconde.',
  },
};
