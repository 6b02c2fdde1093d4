/** @import { ReactNode } from 'react' */
import { useServerTime } from '../data/http/server-time';
import { useRefetchStaleTasks } from '../data/queries/tasks';
import { NowContext } from '../i18n/clock';

/**
 * Gives the server's time to the views, which may not import from `data`, and keeps the task
 * lists in step with it.
 * @param {{ children: ReactNode }} props
 */
export function ServerClock({ children }) {
  useRefetchStaleTasks();
  return <NowContext value={useServerTime()}>{children}</NowContext>;
}
