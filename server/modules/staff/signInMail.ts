import {SIGN_IN_CODE_VALIDITY_MINUTES} from '@townbell/domain/auth/session';
import type {Municipality} from '@townbell/domain/municipality/municipality';

import type {Mail} from '../mail/mailer';

const SIGN_IN_TEXTS = {
  en: {
    subject: 'Your sign-in code',
    introduction: 'Enter this code in the app to sign in to the staff portal:',
    footer: `The code works once and is valid for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Do not pass it on. If you did not ask for it, you can ignore this message.`,
  },
  de: {
    subject: 'Ihr Anmeldecode',
    introduction:
      'Geben Sie diesen Code in der App ein, um sich im Verwaltungsportal anzumelden:',
    footer: `Der Code ist ${SIGN_IN_CODE_VALIDITY_MINUTES} Minuten gültig und lässt sich nur einmal verwenden. Geben Sie ihn nicht weiter. Falls Sie ihn nicht angefordert haben, können Sie diese Nachricht ignorieren.`,
  },
};

/** The code stays out of the subject, which lock screens and mail logs show. */
export function composeSignInMail(
  email: string,
  code: string,
  {name, locale}: Municipality,
): Mail {
  const texts = SIGN_IN_TEXTS[locale];
  return {
    to: email,
    subject: `${texts.subject} – ${name}`,
    text: [texts.introduction, code, texts.footer].join('\n\n'),
  };
}
