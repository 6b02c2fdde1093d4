// The part of the `tasks` text that is read at the door: check-ins, visits and a manager’s remedies.
import { MAX_ACCURACY_M, MAX_DISTANCE_M } from '../../../domain/tasks/check-in.js';
import { OUTCOME_LABELS } from '../../../domain/tasks/task-labels.js';

export const en = {
  check: {
    passed: 'Check-in passed',
    failed: 'Check-in failed',
    lastFailed: 'The last check-in failed',
    distance: '{{distance}} from the address',
    accuracy: 'accurate to {{distance}}',
    voided: 'The address has moved since, so this check-in no longer counts.',
    held: 'Checked in {{distance}} from the address',
    heldUntil: 'Valid until {{time}}.',
    noPosition:
      'Check-in needs the address’s position. A manager can set it, or lift the requirement.',
    failure: {
      too_far: `The limit is ${MAX_DISTANCE_M} m.`,
      inaccurate: `The position must be accurate to ${MAX_ACCURACY_M} m.`,
      mocked: 'The phone reported a simulated position.',
      no_position: 'The address had no position.',
    },
  },
  checkIn: {
    title: 'Check-in',
    why: 'Confirm that you are at the address',
    because: `This task can be finished only after a check-in within ${MAX_DISTANCE_M} m of the address.`,
    once: 'Your position is read once, when you tap below or “I’m here”. Never in the background.',
    shared:
      'It is kept with the task, for you and your managers. It is never used for advertising.',
    locate: 'Use my position',
    locating: 'Finding your position…',
    locatingHint: 'This can take up to 20 seconds.',
    back: 'Back to the task',
    openSettings: 'Open settings',
    needsPlayServices: 'If none ever comes, check that this phone has Google Play services.',
    kept: 'This attempt is kept on the timeline.',
    advice: {
      too_far: 'If you are at the right door, ask a manager to correct the address’s position.',
      inaccurate: 'Step outside or near a window, then try again.',
      mocked: 'Turn off the app that simulates your position, then try again.',
      no_position: 'Ask a manager to set the address’s position.',
    },
  },
  outcome: OUTCOME_LABELS.en,
  visit: {
    outcome: 'Outcome',
    recipientName: 'Name of the recipient',
    recipientCapacity: 'Capacity',
    capacityHint: 'Such as spouse, employee or caretaker.',
    photos: 'Photos',
    photosToCome: { one: '{{count}} photo still to come', other: '{{count}} photos still to come' },
    next: 'Status after the visit',
    keep: 'Unchanged',
    checkInFirst: 'Check in to be able to finish the task.',
    linked: 'Linked to the check-in of {{time}}',
    linkedFailed: 'Linked to the failed check-in of {{time}}',
    save: {
      keep: 'Save visit',
      in_progress: 'Save and start',
      done: 'Save and finish',
      blocked: 'Save and block',
    },
    saved: 'Visit saved.',
    outOfSight:
      'This task is no longer visible to you. Save your visit all the same: it will be kept.',
    draft: 'You have an unfinished visit record',
    continueDraft: 'Continue it',
    restored: 'Restored from your draft.',
    datedWhenSaved: 'The visit takes the date and time at which you save it.',
    discard: 'Discard the draft',
    draftNotKept: 'Storage is full: this draft will be lost if the app closes.',
  },
  remedies: {
    title: 'If the check-in cannot pass',
    correct: 'Correct the position',
    correctHint: 'When the address is in the wrong place on the map.',
    correctEffect:
      'This moves the address for every unfinished task of the case. Their agents must check in again.',
    fromCheck: 'Failed check-in by {{name}}',
    coordinates: 'Coordinates',
    coordinatesHint: 'Latitude, then longitude, as a maps app copies them: 48.6921, 6.1844',
    moves: 'Moves the address by {{distance}}.',
    showOnMap: 'Show on a map',
    corrected: 'Position corrected.',
    lift: 'Lift the check-in requirement',
    liftHint: 'When no position can be had there.',
    liftEffect:
      'This task can then be finished without a check-in. Your reason stays on its timeline.',
    liftConfirm: 'Lift',
    lifted: 'Requirement lifted.',
  },
  errors: {
    outcome_required: 'Choose the outcome of the visit.',
    location_denied:
      'Location is not allowed for this app. Allow it in your settings, then try again.',
    location_blocked:
      'Location is blocked for this site. Allow it in the browser’s site settings, then try again.',
    location_approximate:
      'The app gets only your approximate position, which cannot confirm a door. Turn on precise location in your settings.',
    location_off: 'Location is turned off on this device. Turn it on, then try again.',
    location_timeout:
      'No position after 20 seconds. Step outside or near a window, then try again.',
    location_unavailable: 'This device could not find its position. Try again.',
    coordinates_invalid:
      'Give latitude then longitude in decimal degrees, such as 48.6921, 6.1844.',
  },
};

/** @type {typeof en} */
export const fr = {
  check: {
    passed: 'Pointage réussi',
    failed: 'Pointage échoué',
    lastFailed: 'Le dernier pointage a échoué',
    distance: 'À {{distance}} de l’adresse',
    accuracy: 'à {{distance}} près',
    voided: 'L’adresse a été déplacée depuis : ce pointage ne compte plus.',
    held: 'Pointé à {{distance}} de l’adresse',
    heldUntil: 'Fin de validité : {{time}}.',
    noPosition:
      'Le pointage demande la position de l’adresse. Un responsable peut la fixer, ou lever l’obligation.',
    failure: {
      too_far: `La limite est de ${MAX_DISTANCE_M} m.`,
      inaccurate: `La position doit être connue à ${MAX_ACCURACY_M} m près.`,
      mocked: 'Le téléphone a signalé une position simulée.',
      no_position: 'L’adresse n’avait pas de position.',
    },
  },
  checkIn: {
    title: 'Pointage',
    why: 'Confirmez votre présence à l’adresse',
    because: `Cette tâche ne peut être terminée qu’après un pointage à ${MAX_DISTANCE_M} m au plus de l’adresse.`,
    once: 'Votre position est lue une seule fois, à votre demande. Jamais en arrière-plan.',
    shared:
      'Elle reste avec la tâche, pour vous et vos responsables. Elle ne sert jamais à la publicité.',
    locate: 'Utiliser ma position',
    locating: 'Recherche de votre position…',
    locatingHint: 'Cela peut prendre jusqu’à 20 secondes.',
    back: 'Retour à la tâche',
    openSettings: 'Ouvrir les réglages',
    needsPlayServices:
      'Si aucune n’arrive jamais, vérifiez que ce téléphone dispose des services Google Play.',
    kept: 'Cette tentative reste dans l’historique.',
    advice: {
      too_far:
        'Si vous êtes à la bonne porte, demandez à un responsable de corriger la position de l’adresse.',
      inaccurate: 'Sortez ou approchez-vous d’une fenêtre, puis réessayez.',
      mocked: 'Désactivez l’application qui simule votre position, puis réessayez.',
      no_position: 'Demandez à un responsable de fixer la position de l’adresse.',
    },
  },
  outcome: OUTCOME_LABELS.fr,
  visit: {
    outcome: 'Résultat',
    recipientName: 'Nom du tiers',
    recipientCapacity: 'Qualité',
    capacityHint: 'Par exemple conjoint, employé ou gardien.',
    photosToCome: {
      one: '{{count}}\u00a0photo encore attendue',
      other: '{{count}}\u00a0photos encore attendues',
    },
    photos: 'Photos',
    next: 'Statut après la visite',
    keep: 'Inchangé',
    checkInFirst: 'Pointez pour pouvoir terminer la tâche.',
    linked: 'Liée au pointage : {{time}}',
    linkedFailed: 'Liée au pointage échoué : {{time}}',
    save: {
      keep: 'Enregistrer la visite',
      in_progress: 'Enregistrer et commencer',
      done: 'Enregistrer et terminer',
      blocked: 'Enregistrer et bloquer',
    },
    saved: 'Visite enregistrée.',
    outOfSight:
      'Cette tâche ne vous est plus visible. Enregistrez quand même votre visite : elle sera conservée.',
    draft: 'Vous avez une visite en cours de saisie',
    continueDraft: 'Reprendre',
    restored: 'Repris de votre brouillon.',
    datedWhenSaved: 'La visite prend la date et l’heure de son enregistrement.',
    discard: 'Supprimer le brouillon',
    draftNotKept: 'Le stockage est plein : ce brouillon sera perdu si l’application se ferme.',
  },
  remedies: {
    title: 'Si le pointage est impossible',
    correct: 'Corriger la position',
    correctHint: 'Quand l’adresse est mal placée sur le plan.',
    correctEffect:
      'L’adresse est déplacée pour toutes les tâches non achevées du dossier. Il faudra y pointer de nouveau.',
    fromCheck: 'Pointage échoué de {{name}}',
    coordinates: 'Coordonnées',
    coordinatesHint: 'La latitude puis la longitude, copiées depuis un plan : 48.6921, 6.1844',
    moves: 'Déplace l’adresse de {{distance}}.',
    showOnMap: 'Voir sur un plan',
    corrected: 'Position corrigée.',
    lift: 'Lever l’obligation de pointer',
    liftHint: 'Quand aucune position ne peut être obtenue sur place.',
    liftEffect:
      'La tâche pourra être terminée sans pointage. Votre motif reste dans son historique.',
    liftConfirm: 'Lever',
    lifted: 'Obligation levée.',
  },
  errors: {
    outcome_required: 'Choisissez le résultat de la visite.',
    location_denied:
      'La localisation n’est pas autorisée pour cette application. Autorisez-la dans les réglages, puis réessayez.',
    location_blocked:
      'La localisation est bloquée pour ce site. Autorisez-la dans les réglages du navigateur, puis réessayez.',
    location_approximate:
      'L’application ne reçoit que votre position approximative, ce qui ne suffit pas. Activez la position exacte dans les réglages.',
    location_off: 'La localisation est désactivée sur cet appareil. Activez-la, puis réessayez.',
    location_timeout:
      'Aucune position après 20 secondes. Sortez ou approchez-vous d’une fenêtre, puis réessayez.',
    location_unavailable: 'Cet appareil n’a pas trouvé sa position. Réessayez.',
    coordinates_invalid:
      'Indiquez la latitude puis la longitude en degrés décimaux, par exemple 48.6921, 6.1844.',
  },
};
