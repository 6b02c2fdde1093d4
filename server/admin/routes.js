import { roleRoutes } from './role-routes.js';
import { userRoutes } from './user-routes.js';

/** @type {import('../app.js').Routes} */
export function adminRoutes(api, context) {
  userRoutes(api, context);
  roleRoutes(api, context);
}
