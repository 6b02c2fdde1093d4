// Expo's libraries run their own JavaScript. Only what is Kotlin or Swift on a phone is replaced.
const core = require('expo-modules-core');

// jest-expo pretends to be Expo Go, in which the app never runs.
const standIns = new Map([['ExpoGo', null]]);

for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const find = core[finder];
  core[finder] = (name) => (standIns.has(name) ? standIns.get(name) : find(name));
}

/** Must come before the library is first imported. The module that it gives can `emit` events. */
export function standInFor(name, members) {
  standIns.set(
    name,
    Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members),
  );
  return standIns.get(name);
}

export const nativeError = (code, message) => new core.CodedError(code, message);

/** For what only Android's side of a library does. */
export const testOnAndroid = (...parts) => core.Platform.OS === 'android' && test(...parts);
