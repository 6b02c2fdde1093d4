/** @import { Language } from '../fields.js' */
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
