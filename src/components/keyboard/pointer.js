/** A mouse needs less room than a finger, and comes with a keyboard that covers nothing. */
export const hasMouse = false;

/**
 * Props under which the mouse brings up the whole of a text that was cut short, or an icon's name.
 * @type {object}
 */
export const showsTooltips = {};
