import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { codeMessage, type Mailer } from './mailer.ts';

/** For a server without SMTP: each message becomes a file, and its code is shown to the operator. */
export function outboxMailer(folder: string, from: string, show: (line: string) => void): Mailer {
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return {
    async sendCode(email, code, language) {
      const { message } = await composer.sendMail(codeMessage(from, email, code, language));
      const path = join(folder, `${Date.now()}-${randomUUID()}`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(path, message, { mode: 0o600 });
      await rename(path, `${path}.eml`);
      show(`Sign-in code: ${code}`);
    },
  };
}
