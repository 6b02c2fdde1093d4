/** @import { Flag } from '../permissions.js' */
import { FLAGS } from '../permissions.js';

/** @typedef {{ name: string, male: string, female: string }} RoleWords */

/**
 * The roles that a new council starts with, worded in each language that a council may have.
 * @satisfies {Record<string, { permissions: Flag[], en: RoleWords, fr: RoleWords }>}
 */
export const DEFAULT_ROLES = {
  administrator: {
    permissions: ['admin.users', 'admin.roles', 'task.view_all', 'task.assign', 'case.view_all'],
    en: { name: 'Administrator', male: 'Administrator', female: 'Administrator' },
    fr: { name: 'Administration', male: 'Administrateur', female: 'Administratrice' },
  },
  manager: {
    permissions: FLAGS.filter((flag) => !flag.startsWith('admin.')),
    en: { name: 'Office manager', male: 'Lead bailiff', female: 'Lead bailiffe' },
    fr: { name: 'Direction de l’étude', male: 'Huissier titulaire', female: 'Huissière titulaire' },
  },
  secretary: {
    permissions: ['case.create', 'case.view_all', 'case.view_parties'],
    en: { name: 'Secretary', male: 'Secretary', female: 'Secretary' },
    fr: { name: 'Secrétariat', male: 'Secrétaire', female: 'Secrétaire' },
  },
  agent: {
    permissions: ['case.view_parties', 'finance.collect'],
    en: { name: 'Field agent', male: 'Bailiff', female: 'Bailiffe' },
    fr: { name: 'Agent de terrain', male: 'Huissier', female: 'Huissière' },
  },
  accountant: {
    permissions: [
      'finance.view',
      'finance.edit',
      'data.export',
      'case.view_all',
      'case.view_parties',
    ],
    en: { name: 'Accountant', male: 'Accountant', female: 'Accountant' },
    fr: { name: 'Comptabilité', male: 'Comptable', female: 'Comptable' },
  },
};

/** @typedef {keyof typeof DEFAULT_ROLES} DefaultRole */
