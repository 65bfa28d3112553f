import { z } from 'zod';

/** Every refusal that the server gives, with its HTTP status. */
export const errorStatus = {
  bad_request: 400,
  bad_key: 400,
  /** The access token is missing or has expired, or its session is over: refresh once. */
  unauthorized: 401,
  wrong_code: 401,
  /** No code is waiting: it is too old, used, or out of tries. */
  code_expired: 401,
  /** The refresh token is no longer good: sign in again. */
  session_ended: 401,
  forbidden: 403,
  not_found: 404,
  /** The request names a keyring that has been replaced. */
  encryption_changed: 409,
  precondition_failed: 412,
  too_large: 413,
  resend_too_soon: 429,
  /** The address has used up its codes or its wrong guesses for the day. */
  daily_limit: 429,
  rate_limited: 429,
  internal: 500,
  mail_failed: 503,
  unavailable: 503,
  quota_full: 507,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const errorReply = z.object({
  error: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string().describe('What happened and what to do, in English.'),
  retryAfterS: z.number().int().optional(),
});

export type ErrorReply = z.infer<typeof errorReply>;
