import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** @type {(name: string, text: string) => Promise<void>} */
export async function shareTextFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', dialogTitle: name });
}
