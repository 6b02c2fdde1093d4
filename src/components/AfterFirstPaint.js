/** @import { ReactNode } from 'react' */
import { useDeferredValue } from 'react';

/**
 * Holds back what lies below the fold, so that the top of a screen shows sooner.
 * @param {{ children: ReactNode }} props
 */
export function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
