import type { SendMailOptions } from 'nodemailer';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

/** Short ASCII lines, so that no transfer encoding can break the digits apart. */
export const codeMessage = (from: string, email: string, code: string): SendMailOptions => ({
  from,
  to: { name: '', address: email },
  subject: 'Your Bike Trip Recorder sign-in code',
  headers: { 'Auto-Submitted': 'auto-generated' },
  text: [
    `Your sign-in code is ${code}`,
    '',
    'Enter it in Bike Trip Recorder within ten minutes. It works once.',
    'If you did not ask for it, you can ignore this message.',
    '',
  ].join('\n'),
});
