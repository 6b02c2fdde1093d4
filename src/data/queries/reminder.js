import { useQuery } from '@tanstack/react-query';
import { askPushPermission } from '../../device/push';
import { reminderPermission } from '../../device/reminder';
import { permissionKey } from '../live/push';
import { invalidate } from './queries';

/** The system has one permission for pushes and the reminder, but only pushes need Firebase. */
export function useReminderPermission() {
  const { data: permission } = useQuery({
    queryKey: [...permissionKey, 'reminder'],
    queryFn: reminderPermission,
    refetchOnWindowFocus: 'always',
    staleTime: 0,
  });
  return { permission, ask: () => askPushPermission().then(() => invalidate([permissionKey])) };
}
