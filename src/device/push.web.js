// A browser gets no push: its open page follows the office through the live socket.
/** @import * as Phone from './push.js' */

/** @type {typeof Phone.pushPermission} */
export const pushPermission = async () => 'unavailable';

/** @type {typeof Phone.askPushPermission} */
export const askPushPermission = pushPermission;

/** @type {typeof Phone.nameChannels} */
export async function nameChannels() {}

/** @type {typeof Phone.pushToken} */
export const pushToken = () => Promise.reject(new Error('A browser has no push token.'));

/** @type {typeof Phone.onPushTokenChange} */
export const onPushTokenChange = () => () => {};

/** @type {typeof Phone.forgetPush} */
export async function forgetPush() {}

/** @type {typeof Phone.onPushTap} */
export const onPushTap = () => () => {};
