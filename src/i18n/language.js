/** @import { Language } from '../../domain/fields.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { reportAs } from '../device/report-error.js';

const LANGUAGE_ROW = 'language';
const UNSAVED_ROW = 'language-unsaved';

/** Each language under its own name, so that a reader who is lost can find theirs. */
export const languageNames = { en: 'English', fr: 'Français' };

/**
 * @param {string | null | undefined} code
 * @returns {Language}
 */
const supported = (code) => (code === 'fr' ? 'fr' : 'en');

const useLanguageStore = create(() => ({
  language: supported(getLocales()[0]?.languageCode),
  isUnsaved: false,
}));

export const useLanguage = () => useLanguageStore().language;
export const currentLanguage = () => useLanguageStore.getState().language;

/** @param {Language} language @param {boolean} isUnsaved */
async function keep(language, isUnsaved) {
  useLanguageStore.setState({ language, isUnsaved });
  await AsyncStorage.multiSet([
    [LANGUAGE_ROW, language],
    [UNSAVED_ROW, String(isUnsaved)],
    // With a full disk, the language still holds until the app closes.
  ]).catch(reportAs('language.keep'));
}

/** @param {Language} language */
export const setLanguage = (language) => keep(language, false);

/** @param {Language} language The person's own choice, which their account has yet to learn. */
export const chooseLanguage = (language) => keep(language, true);

export const forgetChoice = () => setLanguage(currentLanguage());

export function unsavedChoice() {
  const { language, isUnsaved } = useLanguageStore.getState();
  return isUnsaved ? language : null;
}

/** Applies the language last used on this device. Without one, the device's own stays. */
export async function restoreLanguage() {
  const [[, last], [, unsaved]] = await AsyncStorage.multiGet([LANGUAGE_ROW, UNSAVED_ROW]);
  if (last) useLanguageStore.setState({ language: supported(last), isUnsaved: unsaved === 'true' });
}
