import type { ErrorCode } from '@bike/protocol/errors';
import type { Problem } from '../problems.ts';
import type { EncryptionProblem } from './encryption/problems.ts';

export interface CloudProblem {
  readonly code: ErrorCode | 'unreachable';
  /** The message in the server's reply, if there was one. */
  readonly serverSays: string | null;
}

export type BackupProblem =
  | {
      readonly code:
        | 'no-server'
        | 'bad-server-url'
        | 'insecure-server-url'
        | 'server-in-use'
        | 'bad-email'
        | 'email-too-long'
        | 'bad-sign-in-code'
        | 'sign-in-unreachable'
        | 'merge-across-accounts'
        | 'area-of-other-account'
        | 'signed-out';
    }
  | { readonly code: 'deleted-but-signed-in'; readonly because: Problem }
  | CloudProblem
  | EncryptionProblem;
