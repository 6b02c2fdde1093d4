/** @import { Language } from '../../domain/fields.js' */
/** @import { Mail } from '../outside/mail.js' */
import { CODE_MINUTES } from './codes.js';

/** @type {Record<Language, (code: string, link: string) => { subject: string, lines: string[] }>} */
const WORDS = {
  en: (code, link) => ({
    subject: 'Your sign-in code',
    lines: [
      `Your sign-in code is ${code}.`,
      `You can also open this link:\n${link}`,
      `The code works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    ],
  }),
  fr: (code, link) => ({
    subject: 'Votre code de connexion',
    lines: [
      `Votre code de connexion est ${code}.`,
      `Vous pouvez aussi ouvrir ce lien :\n${link}`,
      `Ce code sert une seule fois, pendant ${CODE_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
    ],
  }),
};

/** @type {(publicUrl: string, email: string, code: string, language: Language) => Mail} */
export function codeMail(publicUrl, email, code, language) {
  const link = `${publicUrl}/sign-in?${new URLSearchParams({ email, code })}`;
  const { subject, lines } = WORDS[language](code, link);
  return { to: email, language, subject, text: lines.join('\n\n'), signInCode: code };
}
