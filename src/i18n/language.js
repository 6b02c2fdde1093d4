/** @import { Language } from '../../domain/fields.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

const storageKey = 'language';

/** Each language under its own name, so that a reader who is lost can find theirs. */
export const languageNames = { en: 'English', fr: 'Français' };

/**
 * @param {string | null | undefined} code
 * @returns {Language}
 */
const supported = (code) => (code === 'fr' ? 'fr' : 'en');

const useLanguageStore = create(() => ({ language: supported(getLocales()[0]?.languageCode) }));

export const useLanguage = () => useLanguageStore().language;

/** @param {Language} language */
export function setLanguage(language) {
  useLanguageStore.setState({ language });
  return AsyncStorage.setItem(storageKey, language);
}

/** Applies the language last chosen on this device. Without one, the device's own stays. */
export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(storageKey);
  if (chosen) useLanguageStore.setState({ language: supported(chosen) });
}
