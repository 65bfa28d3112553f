import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Addresses ignore case and surrounding space. The pattern is that of a browser's e-mail field. */
export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'That e-mail address is too long.', abort: true })
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.');

const signInCode = z
  .string()
  .trim()
  .regex(new RegExp(`^[0-9]{${CODE_LENGTH}}$`), 'Enter the six digits from the e-mail.');

export const requestCodeBody = z.object({ email: emailAddress });

export const requestCodeReply = z.object({
  expiresIn: z.number().int().describe('Seconds for which the code works.'),
  resendAfterS: z.number().int(),
});

export const verifyCodeBody = z.object({ email: emailAddress, code: signInCode });

/** The body of both refresh and sign-out. */
export const refreshBody = z.object({ refreshToken: z.string().min(1).max(512) });

export const sessionReply = z.object({
  userId: z.uuid(),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.number().int().describe('Seconds for which the access token works.'),
});

export type RequestCodeReply = z.infer<typeof requestCodeReply>;
export type SessionReply = z.infer<typeof sessionReply>;
