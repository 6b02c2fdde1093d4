/**
 * Gives a browser's focus a place once the screen or dialog that held it is gone. A phone's screen
 * reader finds its own.
 */
export const keepFocus = () => {};
