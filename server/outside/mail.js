/** @import { Language } from '../../domain/fields.js' */
/** @import { Settings } from '../settings.js' */
import { isLoopback } from '../loopback.js';

/**
 * Mail is plain text, so a name in it can never be markup.
 * @typedef {{ to: string, language: Language, subject: string, text: string, signInCode?: string }} Mail
 * @typedef {{ send: (mail: Mail) => Promise<unknown>, verify: () => Promise<unknown> }} Mailer
 */

const PRODUCT = 'Organization Workflow Management';
const NOTICES = {
  en: 'This is a private product, not a government service.',
  fr: 'Ceci est un produit privé, et non un service public.',
};

/** @type {(settings: Settings) => Mailer} */
export function smtpMailer(settings) {
  async function transport() {
    if (!settings.smtpUrl) throw new Error('SMTP_URL is not set.');
    const { createTransport } = await import('nodemailer');
    return createTransport({
      url: settings.smtpUrl,
      // A code opens an account, so it never crosses a network in clear.
      requireTLS: !isLoopback(new URL(settings.smtpUrl).hostname),
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000,
    });
  }
  return {
    verify: async () => (await transport()).verify(),
    send: async ({ to, language, subject, text }) =>
      (await transport()).sendMail({
        from: {
          name: PRODUCT,
          address: settings.mailFrom ?? `no-reply@${new URL(settings.publicUrl).hostname}`,
        },
        to,
        subject,
        text: `${text}\n\n-- \n${PRODUCT}\n${NOTICES[language]}\n`,
      }),
  };
}
