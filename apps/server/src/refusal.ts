import type { ErrorCode } from '@bike/protocol/errors';

/** A request that the rules turn down. Transactions return one, so that what they counted is committed. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly retryAfterS: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.retryAfterS = retryAfterMs === undefined ? undefined : Math.ceil(retryAfterMs / 1000);
  }
}

export function unlessRefused<T>(outcome: T | Refusal): T {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export const notSignedIn = (): Refusal => new Refusal('unauthorized', 'Sign in, or refresh the session.');
