/** @import { NavigationState } from '@react-navigation/native' */
/** @import { ReactNode } from 'react' */
import { TapGuard, useTapPause } from '../components/layout/TapGuard';

/** @typedef {{ state: NavigationState, children: ReactNode }} Layout */

/** @param {Layout} props */
function GuardedStack({ state, children }) {
  // Going back uncovers a screen that is drawn already, and so starts no pause of its own.
  useTapPause(state.routes[state.index].key);
  return <TapGuard>{children}</TapGuard>;
}

/**
 * A stack's `layout`, under which a tap meant for the last screen does nothing.
 * @param {Layout} props
 */
export const guardTaps = (props) => <GuardedStack {...props} />;
