import type { Language } from '@bike/messages/languages';
import { i18nIn } from '@bike/messages/node/catalogues';
import type { SendMailOptions } from 'nodemailer';

export interface Mailer {
  sendCode(email: string, code: string, language: Language): Promise<void>;
}

export function codeMessage(from: string, email: string, code: string, language: Language): SendMailOptions {
  const i18n = i18nIn(language);
  return {
    from,
    to: { name: '', address: email },
    subject: i18n.t('Your Bike Trip Recorder sign-in code'),
    headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
    text: [
      // A short line, so that no transfer encoding breaks the digits apart.
      i18n.t('Your sign-in code is {code}', { code }),
      '',
      i18n.t('Enter it in Bike Trip Recorder within ten minutes. It works once.'),
      i18n.t('If you did not ask for it, you can ignore this message.'),
      '',
    ].join('\n'),
  };
}
