import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface Mail {
  to: string;
  raw: string;
}

export interface Mailbox {
  smtpUrl: string;
  messages: Mail[];
  /** While true, every recipient is turned down. */
  refusing: boolean;
  /** The code in the newest message to the address. Throws if there is none. */
  lastCode(email: string): string;
  nextMessage(): Promise<Mail>;
  close(): Promise<void>;
}

export function codeIn(rawMessage: string): string {
  const code = /\b\d{6}\b/.exec(rawMessage.slice(rawMessage.indexOf('\r\n\r\n')))?.[0];
  if (!code) throw new Error('The message holds no code.');
  return code;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(host = '127.0.0.1', options: SMTPServerOptions = {}): Promise<Mailbox> {
  const arrivals = new EventEmitter<{ mail: [Mail] }>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      done(mailbox.refusing ? new Error(`No mailbox <${address}> here`) : undefined);
    },
    onData(stream, { envelope }, done) {
      text(stream).then((raw) => {
        const mail = { to: envelope.rcptTo[0].address, raw };
        mailbox.messages.push(mail);
        arrivals.emit('mail', mail);
        done();
      }, done);
    },
    ...options,
  });
  // A client that turns the certificate down hangs up, which the server reports.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, host), 'listening');

  const mailbox: Mailbox = {
    smtpUrl: `smtp://${host}:${(smtp.server.address() as AddressInfo).port}`,
    messages: [],
    refusing: false,
    lastCode(email) {
      const mail = mailbox.messages.findLast(({ to }) => to === email.trim().toLowerCase());
      if (!mail) throw new Error(`No mail has come for ${email}.`);
      return codeIn(mail.raw);
    },
    nextMessage: async () => ((await once(arrivals, 'mail')) as [Mail])[0],
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
  return mailbox;
}
