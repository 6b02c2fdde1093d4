import { createContext, use } from 'react';

export const NowContext = createContext(Date.now());

/** The server's time, renewed each minute. Nothing on screen goes by the device's own clock. */
export const useNow = () => use(NowContext);
