/** Whether rows are aimed at with a mouse, which needs less room than a finger. */
export const hasMouse = false;

/**
 * Props under which a text that was cut short shows whole while the mouse rests on it.
 * @type {object}
 */
export const showsCutText = {};
