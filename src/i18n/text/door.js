export const en = {
  instructions: {
    label: 'Instructions',
    hint: 'What to do at the door, and what to leave there. Optional.',
    add: 'Add instructions',
    edit: 'Edit instructions',
    saved: 'Instructions saved.',
  },
  leftToPay: 'Left to pay',
  nothingToPay: 'Nothing left to pay',
  visits: 'Visits on this case',
  moreVisits: { one: 'Show {{count}} older visit', other: 'Show {{count}} older visits' },
  returnOn: 'Return on {{day}}',
  here: 'I’m here',
  next: 'Next door',
  nextHere: 'Next task here',
  others: 'Also at this door',
  othersHint:
    'Each task that you tick gets the same outcome, note and status. Photos stay with this one.',
  otherDebtor: 'Another debtor',
  ownVisit: '“Handed to the person” is for one debtor. {{reference}} needs a visit of its own.',
  untick: 'Untick',
  checkInFor: 'Check in to be able to finish {{reference}}.',
  savedSeveral: 'Visit saved on {{count}} tasks.',
  stillRecord: 'You can still record the visit. Done needs a check-in that passes.',
  returnDay: {
    label: 'Day to return',
    none: 'Not set',
    pick: 'Pick a day…',
    late: 'That is after the deadline, {{due}}, which does not move.',
  },
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  instructions: {
    label: 'Consignes',
    hint: 'Ce qu’il faut faire et remettre sur place. Facultatif.',
    add: 'Ajouter des consignes',
    edit: 'Modifier les consignes',
    saved: 'Consignes enregistrées.',
  },
  leftToPay: 'Reste à payer',
  nothingToPay: 'Plus rien à payer',
  visits: 'Visites sur ce dossier',
  moreVisits: {
    one: 'Voir {{count}} visite plus ancienne',
    other: 'Voir {{count}} visites plus anciennes',
  },
  returnOn: 'Repasser le {{day}}',
  here: 'J’y suis',
  next: 'Adresse suivante',
  nextHere: 'Autre tâche ici',
  others: 'Aussi à cette adresse',
  othersHint:
    'Chaque tâche cochée reçoit le même résultat, la même note et le même statut. Les photos restent sur celle-ci.',
  otherDebtor: 'Autre débiteur',
  ownVisit:
    'Une remise en main propre vaut pour un seul débiteur. {{reference}} demande sa propre visite.',
  untick: 'Décocher',
  checkInFor: 'Pointez pour pouvoir terminer {{reference}}.',
  savedSeveral: 'Visite enregistrée sur {{count}} tâches.',
  stillRecord: 'Vous pouvez saisir la visite. Pour terminer, il faut un pointage réussi.',
  returnDay: {
    label: 'Jour où repasser',
    none: 'Non fixé',
    pick: 'Choisir un jour…',
    late: 'C’est après l’échéance ({{due}}), qui ne change pas.',
  },
  errors: {},
};
