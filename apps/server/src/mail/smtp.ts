import { createTransport } from 'nodemailer';
import { codeMessage, type Mailer } from './mailer.ts';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
/** The app gives a request 30 s, and nodemailer's own time-outs are minutes. */
const STEP_TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const { username, hostname } = new URL(url);
  const isOnThisMachine = LOOPBACK.includes(hostname);
  const transport = createTransport({
    url,
    // STARTTLS is otherwise optional, and a password must not cross a network in the clear.
    requireTLS: username !== '' && !isOnThisMachine,
    // A stock Postfix offers STARTTLS with a self-signed certificate.
    ...(isOnThisMachine && { tls: { rejectUnauthorized: false } }),
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code, language) {
      await transport.sendMail(codeMessage(from, email, code, language));
    },
  };
}
