const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/**
 * Fences an Arabic name off from the line around it, or it would pull the digits that follow to
 * its own side: "5 · name Jan 2027".
 * @param {string} name
 */
export const isolate = (name) => (RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name);
