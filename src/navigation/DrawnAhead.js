/** @import { ReactNode } from 'react' */
import { useIsFocused } from '@react-navigation/native';
import { Activity, startTransition, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useNow } from '../components/useNow';

const AFTER_FIRST_SCREEN_MS = 1000;
// The gain has been measured only in a browser.
const drawsAhead = Platform.OS === 'web';

/** The tabs to draw before they are opened. */
export function useTabsDrawnAhead() {
  const [names, setNames] = useState(/** @type {string[]} */ ([]));
  useEffect(() => {
    if (!drawsAhead) return undefined;
    const draw = () => startTransition(() => setNames(['Tasks', 'Records']));
    const timer = setTimeout(draw, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return names;
}

/**
 * Keeps a tab hidden until it is first opened. React draws it in idle time and runs none of its
 * effects, so it asks the server for nothing. Nor does it follow the clock, so it is drawn anew
 * every minute.
 * @param {{ children: ReactNode }} props
 */
export function DrawnAhead({ children }) {
  const isFocused = useIsFocused();
  const now = useNow();
  // A phone's swipe back uncovers the tab under a linked screen before that tab has the focus.
  const [openedAt, setOpenedAt] = useState(isFocused || !drawsAhead ? now : null);
  if (isFocused && openedAt === null) setOpenedAt(now);
  return (
    <Activity key={openedAt ?? now} mode={openedAt === null ? 'hidden' : 'visible'}>
      {children}
    </Activity>
  );
}
