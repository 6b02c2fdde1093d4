/** @param {{ language: string, dark: boolean }} page */
export function describePage({ language, dark }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
}
