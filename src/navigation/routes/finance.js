/** @import { AppRoute } from '../routeTable' */

/** @type {AppRoute[]} */
export const financeRoutes = [];
