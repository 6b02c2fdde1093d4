/** @import { ReactNode } from 'react' */
import { ServerTimeContext, useTickingTime } from '../data/http/server-time';
import { useRefetchStaleTasks } from '../data/queries/tasks';
import { NowContext } from '../i18n/clock';

/**
 * Gives the same server time to `data` and to the views, which may not import from it, and keeps
 * the task lists in step with it.
 * @param {{ children: ReactNode }} props
 */
export function ServerClock({ children }) {
  const now = useTickingTime();
  useRefetchStaleTasks(now);
  return (
    <ServerTimeContext value={now}>
      <NowContext value={now}>{children}</NowContext>
    </ServerTimeContext>
  );
}
