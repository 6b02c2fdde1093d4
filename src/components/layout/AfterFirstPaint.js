/** @import { ReactNode } from 'react' */
import { useDeferredValue } from 'react';

/**
 * Draws its children one frame later, so that the top of a screen shows sooner.
 * @param {{ children: ReactNode }} props
 */
export function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
