import { Share } from 'react-native';

/**
 * Opens the system's share sheet, from which the text can go by SMS or any other app.
 * @type {(title: string, text: string) => Promise<'shared' | 'copied'>}
 */
export async function shareMessage(title, text) {
  await Share.share({ title, message: text }, { subject: title });
  return 'shared';
}
