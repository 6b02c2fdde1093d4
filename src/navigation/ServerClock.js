/** @import { ReactNode } from 'react' */
import { useServerTime } from '../data/http/server-time';
import { NowContext } from '../i18n/clock';

/**
 * Gives the server's time to the views, which may not import from `data`.
 * @param {{ children: ReactNode }} props
 */
export function ServerClock({ children }) {
  return <NowContext value={useServerTime()}>{children}</NowContext>;
}
