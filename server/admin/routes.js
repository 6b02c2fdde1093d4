import { auditRoutes } from '../audit/routes.js';
import { deviceRoutes } from '../privacy/device-routes.js';
import { deletionRoutes } from '../privacy/routes.js';
import { councilSettingsRoutes } from './council-routes.js';
import { roleRoutes } from './role-routes.js';
import { userRoutes } from './user-routes.js';

/** @type {import('../app.js').Routes} */
export function adminRoutes(api, context) {
  userRoutes(api, context);
  roleRoutes(api, context);
  councilSettingsRoutes(api, context);
  deletionRoutes(api, context);
  deviceRoutes(api, context);
  auditRoutes(api, context);
}
