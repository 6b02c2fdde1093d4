import { useEffect, useState } from 'react';
import { MINUTE } from '../../domain/time.js';

/** The time, renewed every minute, so that a screen left open notices what has become overdue. */
export function useNow() {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
