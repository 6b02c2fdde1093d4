import { Linking } from 'react-native';

/**
 * Opens the dialler on a number, without the extension that may follow it.
 * @param {string} phone
 */
export const dial = (phone) => Linking.openURL(`tel:${phone.replace(/[a-z].*|[^\d+]/gi, '')}`);
