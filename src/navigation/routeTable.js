/** @import { ReactNode } from 'react' */
/** @import { Flag } from '../../domain/permissions.js' */
/** @import { TextKey } from '../i18n/catalogue' */
import { can } from '../../domain/permissions.js';
import { adminRoutes } from './routes/admin';
import { casesRoutes } from './routes/cases';
import { financeRoutes } from './routes/finance';
import { homeRoutes } from './routes/home';
import { importsRoutes } from './routes/imports';
import { notificationsRoutes } from './routes/notifications';
import { offlineRoutes } from './routes/offline';
import { paymentsRoutes } from './routes/payments';
import { profileRoutes } from './routes/profile';
import { tasksRoutes } from './routes/tasks';

/**
 * A screen of the signed-in app.
 * @typedef {object} AppRoute
 * @property {string} name
 * @property {string} path Such as `tasks/:id`. Other parameters travel in the query string.
 * @property {() => (props: never) => ReactNode} screen A function, so that its modules run only
 *   when it first opens. Each screen types its own `route.params`.
 * @property {Flag[]} [needs] Any one of these flags opens it.
 * @property {Flag[]} [needsAll] It takes every one of these.
 * @property {{ label: TextKey, icon: string, activeIcon: string }} [tab]
 * @property {string} [section] The name of the tab that it belongs to.
 * @property {Record<string, (text: string) => unknown>} [parse] For parameters that are not text.
 * @property {Record<string, () => string>} [stringify] For those that do not belong in an address.
 */

/** @type {(section: string, routes: AppRoute[]) => AppRoute[]} */
const under = (section, routes) => routes.map((route) => ({ ...route, section }));

/** Tabs stand in this order. */
const allRoutes = [
  ...homeRoutes,
  ...under('Tasks', tasksRoutes),
  ...under('Records', [...casesRoutes, ...importsRoutes]),
  ...under('Finance', [...financeRoutes, ...paymentsRoutes]),
  ...under('Admin', adminRoutes),
  ...notificationsRoutes,
  ...offlineRoutes,
  ...profileRoutes,
];

/**
 * The screens that these flags reach. The others do not exist for this person, even by link.
 * @param {readonly Flag[]} permissions
 */
export function routesFor(permissions) {
  /** @param {Flag} flag */
  const holds = (flag) => can({ permissions }, flag);
  const reached = allRoutes
    .filter(({ needs, needsAll = [] }) => (!needs || needs.some(holds)) && needsAll.every(holds))
    // The navigator hands each screen the parameters that it was opened with.
    .map((route) => ({
      ...route,
      screen: /** @type {() => (props: object) => ReactNode} */ (route.screen),
    }));
  return {
    tabs: reached.flatMap(({ tab, ...route }) => (tab ? [{ ...route, tab }] : [])),
    stack: reached.filter(({ tab }) => !tab),
  };
}

/** @typedef {ReturnType<typeof routesFor>} Routes */
