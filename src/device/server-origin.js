import Constants from 'expo-constants';

/** The office's server, fixed when the app is built. */
export function serverOrigin() {
  /** @type {unknown} */
  const address = Constants.expoConfig?.extra?.serverUrl;
  if (typeof address !== 'string' || address === '') {
    throw new Error('This build has no server address: set extra.serverUrl in the app config.');
  }
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error(`A release build only talks to an https server, not to ${address}.`);
  }
  return address.replace(/\/+$/, '');
}
