/** @import { Language } from '../../domain/fields.js' */
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import mapValues from 'lodash/mapValues.js';
import * as admin from './text/admin';
import * as attachments from './text/attachments';
import * as audit from './text/audit';
import * as cases from './text/cases';
import * as common from './text/common';
import * as documents from './text/documents';
import * as door from './text/door';
import * as finance from './text/finance';
import * as held from './text/held';
import * as home from './text/home';
import * as imports from './text/imports';
import * as lists from './text/lists';
import * as notifications from './text/notifications';
import * as offline from './text/offline';
import * as payments from './text/payments';
import * as permissions from './text/permissions';
import * as phones from './text/phones';
import * as profile from './text/profile';
import * as round from './text/round';
import * as signIn from './text/signIn';
import * as tasks from './text/tasks';
import * as users from './text/users';

const features = {
  common,
  signIn,
  home,
  tasks,
  lists,
  round,
  offline,
  held,
  door,
  documents,
  attachments,
  imports,
  cases,
  finance,
  payments,
  notifications,
  admin,
  users,
  permissions,
  audit,
  profile,
  phones,
};

/**
 * The dotted path of every text in T. A pair of plural forms counts as one text.
 * @template T
 * @typedef {{ [K in keyof T & string]: T[K] extends string | { one: string, other: string }
 *   ? K : `${K}.${Paths<T[K]>}` }[keyof T & string]} Paths
 */

/** @typedef {Paths<{ [F in keyof typeof features]: (typeof features)[F]['en'] }>} TextKey */

/** @param {Language} language */
function textIn(language) {
  const byFeature = mapValues(features, (feature) => feature[language]);
  const errors = Object.assign({}, ...Object.values(byFeature).map((text) => text.errors));
  return { ...byFeature, errors };
}

/**
 * French sets a space before some marks and inside its quotes, and a line must not break there.
 * @param {unknown} text
 */
const withFixedSpaces = (text) =>
  typeof text === 'string' ? text.replace(/ ([:;?!»])|(«) /g, '$2\u00a0$1') : undefined;

/** @type {Record<Language, ReturnType<typeof textIn>>} */
export const catalogue = { en: textIn('en'), fr: cloneDeepWith(textIn('fr'), withFixedSpaces) };
