/** @import { Language } from '../fields.js' */
/** @import { VisitOutcome } from './progress.js' */
/** @import { Task } from './task-schemas.js' */

/**
 * For the app, notifications and exports alike.
 * @type {Record<Language, Record<Task['type'], string>>}
 */
export const TASK_TYPE_LABELS = {
  en: {
    service: 'Service',
    seizure: 'Seizure',
    inventory: 'Inventory',
    report: 'Report',
    other: 'Other',
  },
  fr: {
    service: 'Signification',
    seizure: 'Saisie',
    inventory: 'Inventaire',
    report: 'Constat',
    other: 'Autre',
  },
};

/** @type {Record<Language, Record<Task['status'], string>>} */
export const TASK_STATUS_LABELS = {
  en: {
    assigned: 'Assigned',
    in_progress: 'In progress',
    blocked: 'Blocked',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  fr: {
    assigned: 'Attribuée',
    in_progress: 'En cours',
    blocked: 'Bloquée',
    done: 'Terminée',
    cancelled: 'Annulée',
  },
};

/** @type {Record<Language, Record<VisitOutcome, string>>} */
export const OUTCOME_LABELS = {
  en: {
    handed_to_person: 'Handed to the person',
    handed_to_other: 'Handed to someone else',
    nobody_there: 'Nobody there',
    refused: 'Refused',
    not_at_address: 'Not at this address',
    other: 'Other',
  },
  fr: {
    handed_to_person: 'Remis en main propre',
    handed_to_other: 'Remis à un tiers',
    nobody_there: 'Personne sur place',
    refused: 'Refus',
    not_at_address: 'N’habite pas à cette adresse',
    other: 'Autre',
  },
};
