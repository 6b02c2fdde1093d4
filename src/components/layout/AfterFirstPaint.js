/** @import { ReactNode } from 'react' */
import { useDeferredValue } from 'react';

/**
 * Holds back what lies below the fold or has yet to be read, so that the rest shows sooner.
 * @param {{ children: ReactNode }} props
 */
export function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
