/** @import { Flag } from '../../../domain/permissions.js' */
/** @import { AppRoute } from '../routeTable' */
import { mdiCog, mdiCogOutline } from '@mdi/js';
import { AdminScreen } from '../../screens/Admin/AdminScreen';
import { AuditLogScreen } from '../../screens/Admin/AuditLogScreen';
import { CouncilSettingsScreen } from '../../screens/Admin/CouncilSettingsScreen';
import { DeactivateUserScreen } from '../../screens/Admin/DeactivateUserScreen';
import { DeletionRequestScreen } from '../../screens/Admin/DeletionRequestScreen';
import { DeletionRequestsScreen } from '../../screens/Admin/DeletionRequestsScreen';
import { EditRoleScreen, NewRoleScreen } from '../../screens/Admin/RoleForm';
import { RolesScreen } from '../../screens/Admin/RolesScreen';
import { EditUserScreen, NewUserScreen } from '../../screens/Admin/UserForm';
import { UserScreen } from '../../screens/Admin/UserScreen';
import { UsersScreen } from '../../screens/Admin/UsersScreen';

/** @type {(flag: Flag, routes: AppRoute[]) => AppRoute[]} */
const needing = (flag, routes) => routes.map((route) => ({ ...route, needs: [flag] }));

/** @type {AppRoute[]} */
export const adminRoutes = [
  {
    name: 'Admin',
    path: 'admin',
    component: AdminScreen,
    needs: ['admin.users', 'admin.roles'],
    tab: { label: 'admin.tab', icon: mdiCogOutline, activeIcon: mdiCog },
  },
  ...needing('admin.users', [
    { name: 'Users', path: 'admin/users', component: UsersScreen },
    { name: 'NewUser', path: 'admin/users/new', component: NewUserScreen },
    { name: 'User', path: 'admin/users/:id', component: UserScreen },
    { name: 'EditUser', path: 'admin/users/:id/edit', component: EditUserScreen },
    { name: 'DeactivateUser', path: 'admin/users/:id/deactivate', component: DeactivateUserScreen },
    { name: 'DeletionRequests', path: 'admin/deletions', component: DeletionRequestsScreen },
    { name: 'DeletionRequest', path: 'admin/deletions/:id', component: DeletionRequestScreen },
  ]),
  ...needing('admin.roles', [
    { name: 'Roles', path: 'admin/roles', component: RolesScreen },
    { name: 'NewRole', path: 'admin/roles/new', component: NewRoleScreen },
    { name: 'EditRole', path: 'admin/roles/:id', component: EditRoleScreen },
    { name: 'CouncilSettings', path: 'admin/council', component: CouncilSettingsScreen },
    { name: 'AuditLog', path: 'admin/audit', component: AuditLogScreen },
  ]),
];
