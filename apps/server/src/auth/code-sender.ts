import type { Language } from '@bike/messages/languages';
import type { Context } from '../context.ts';
import { Refusal } from '../refusal.ts';
import { isAllowed } from './allow-list.ts';
import type { Codes } from './codes.ts';

export interface CodeSender {
  send(email: string, language: Language): Promise<void>;
  /** Resolves once no message is on its way. */
  idle(): Promise<void>;
}

export function createCodeSender(
  { db, mailer, settings, log }: Pick<Context, 'db' | 'mailer' | 'settings' | 'log'>,
  codes: Codes,
): CodeSender {
  const underWay = new Set<Promise<boolean>>();

  const deliver = (email: string, code: string, language: Language): Promise<boolean> =>
    mailer.sendCode(email, code, language).then(
      () => true,
      (err: unknown) => {
        log.error({ err }, 'A sign-in code could not be sent');
        return false;
      },
    );

  return {
    async send(email, language) {
      const code = await codes.issue(email);
      if (settings.allowed !== 'everyone') {
        // Waiting for the mail server would show, by the delay or by a failure, who is allowed.
        if (!(await isAllowed(db.read, settings, email))) return;
        const delivery = deliver(email, code, language).finally(() => underWay.delete(delivery));
        underWay.add(delivery);
      } else if (!(await deliver(email, code, language))) {
        await codes.withdraw(email, code);
        throw new Refusal('mail_failed', 'The server could not send the e-mail. Try again later.');
      }
    },
    async idle() {
      await Promise.all(underWay);
    },
  };
}
