/** @import { Actor } from '../permissions.js' */
import { can } from '../permissions.js';

/**
 * A file put on the wrong case can be taken off again. A visit's photos are evidence and stay.
 * @type {(actor: Actor, attachment: { visitId: string | null }) => boolean}
 */
export const canDeleteAttachment = (actor, { visitId }) =>
  visitId === null && can(actor, 'case.create');
