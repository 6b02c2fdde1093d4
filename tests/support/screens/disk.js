import AsyncStorage from '@react-native-async-storage/async-storage';

/** The names of the rows on the phone that start with this. */
export const rowsOn = async (prefix = '') =>
  (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(prefix));

/** Those rows' names and contents, as one text to look in. */
export const textOnDisk = async (prefix) =>
  JSON.stringify(await AsyncStorage.multiGet(await rowsOn(prefix)));
