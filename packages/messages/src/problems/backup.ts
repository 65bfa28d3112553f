import type { BackupProblem } from '@bike/logbook/backup/problems';
import type { Problem } from '@bike/logbook/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

/** `wordCause` words the problem behind another. */
export const backup = (wordCause: (problem: Problem) => string): Wording<BackupProblem> => ({
  'no-server': () => i18n.t('Enter your server’s address first.'),
  'bad-server-url': () => i18n.t('Enter the server’s address, such as https://rides.example.com.'),
  'insecure-server-url': () =>
    i18n.t('Use an https:// address. Plain http:// is only for a server on your own network.'),
  'server-in-use': () => i18n.t('Sign out before changing the server.'),
  'bad-email': () => i18n.t('Enter an e-mail address, such as name@example.com.'),
  'email-too-long': () => i18n.t('That e-mail address is too long.'),
  'bad-sign-in-code': () => i18n.t('Enter the six digits from the e-mail.'),
  'sign-in-unreachable': () =>
    i18n.t("Can't reach sign-in. Check your connection and the server’s address, then try again."),
  'merge-across-accounts': () =>
    i18n.t('These trips belong to different accounts, so they cannot be merged.'),
  'area-of-other-account': () =>
    i18n.t('This hidden area belongs to another account. Sign in to that one to change it.'),
  'signed-out': () => i18n.t('Sign in first, under Settings and Account.'),
  'deleted-but-signed-in': ({ because }) =>
    i18n.t('Your account is deleted, but this device has yet to sign out. {reason}', {
      reason: wordCause(because),
    }),
  'backup-locked': () =>
    i18n.t('Your backup is encrypted. Enter its recovery key under Settings and Account.'),
  'encryption-undone': () =>
    i18n.t('The server no longer has your backup encrypted. Choose how to go on under Settings and Account.'),
  'bad-recovery-key': () => i18n.t('A recovery key has 32 letters and digits, in eight groups.'),
  'wrong-recovery-key': () =>
    i18n.t('That key does not open this backup. Check it, and that it is the newest.'),
  'keyring-changed': () =>
    i18n.t('Your encryption settings were tampered with on the server, and are not used.'),
  'server-cannot-encrypt': () => i18n.t('This server needs an update before it can hold encrypted backups.'),
  encryption_changed: () => i18n.t('Another device has just changed the encryption. Try again.'),
  unreachable: () => i18n.t('Can’t reach the server. Check your connection and try again.'),
  unauthorized: () => i18n.t('Sign in, or refresh the session.'),
  wrong_code: () => i18n.t('That code is not right. Check the newest e-mail.'),
  code_expired: () => i18n.t('That code no longer works. Ask for a new one.'),
  session_ended: ({ serverSays }) =>
    serverSays === null
      ? i18n.t('Sign in again to go on backing up.')
      : i18n.t('This session has ended. Sign in again.'),
  forbidden: () => i18n.t('This address may not use this server.'),
  precondition_failed: () => i18n.t('The object has changed. Fetch it and try again.'),
  resend_too_soon: () => i18n.t('A code was just sent. Wait a minute to ask again.'),
  daily_limit: () => i18n.t('There were too many attempts for this address today. Try again tomorrow.'),
  internal: () => i18n.t('The server failed. Try again later.'),
  mail_failed: () =>
    i18n.t('The server could not send the e-mail. Try again later, or tell whoever runs it.'),
  quota_full: () => i18n.t('Cloud storage full'),
  bad_request: ({ code, serverSays }) =>
    i18n.t('The server did not accept the request ({detail}).', {
      detail: serverSays?.replace(/\.$/, '') ?? code,
    }),
  bad_key: () => i18n.t('The server does not know this kind of data. It may need an update.'),
  not_found: () => i18n.t('The server does not have this.'),
  too_large: () => i18n.t('This is too large for the server.'),
  rate_limited: () => i18n.t('There were too many requests. Try again in a minute.'),
  unavailable: () => i18n.t('The server is unavailable or has run out of disk space. Try again later.'),
});
