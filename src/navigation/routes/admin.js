/** @import { Flag } from '../../../domain/permissions.js' */
/** @import { AppRoute } from '../routeTable' */
import { mdiCog, mdiCogOutline } from '@mdi/js';
import { AdminScreen } from '../../screens/Admin/AdminScreen';
import { AuditLogScreen } from '../../screens/Admin/AuditLogScreen';
import { CouncilSettingsScreen } from '../../screens/Admin/CouncilSettingsScreen';
import { DeactivateUserScreen } from '../../screens/Admin/DeactivateUserScreen';
import { DeletionRequestScreen } from '../../screens/Admin/DeletionRequestScreen';
import { DeletionRequestsScreen } from '../../screens/Admin/DeletionRequestsScreen';
import { DevicesScreen } from '../../screens/Admin/DevicesScreen';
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
    screen: () => AdminScreen,
    needs: ['admin.users', 'admin.roles'],
    tab: { label: 'admin.tab', icon: mdiCogOutline, activeIcon: mdiCog },
  },
  ...needing('admin.users', [
    { name: 'Users', path: 'admin/users', screen: () => UsersScreen },
    { name: 'NewUser', path: 'admin/users/new', screen: () => NewUserScreen },
    { name: 'User', path: 'admin/users/:id', screen: () => UserScreen },
    { name: 'EditUser', path: 'admin/users/:id/edit', screen: () => EditUserScreen },
    {
      name: 'DeactivateUser',
      path: 'admin/users/:id/deactivate',
      screen: () => DeactivateUserScreen,
    },
    { name: 'Devices', path: 'admin/devices', screen: () => DevicesScreen },
    { name: 'DeletionRequests', path: 'admin/deletions', screen: () => DeletionRequestsScreen },
    { name: 'DeletionRequest', path: 'admin/deletions/:id', screen: () => DeletionRequestScreen },
  ]),
  ...needing('admin.roles', [
    { name: 'Roles', path: 'admin/roles', screen: () => RolesScreen },
    { name: 'NewRole', path: 'admin/roles/new', screen: () => NewRoleScreen },
    { name: 'EditRole', path: 'admin/roles/:id', screen: () => EditRoleScreen },
    { name: 'CouncilSettings', path: 'admin/council', screen: () => CouncilSettingsScreen },
    { name: 'AuditLog', path: 'admin/audit', screen: () => AuditLogScreen },
  ]),
];
