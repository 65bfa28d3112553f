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

export const requestCodeBody = z.object({
  email: emailAddress,
  language: z
    .string()
    .max(35)
    .optional()
    .describe('Of the mail, such as "de". English if left out or unknown.'),
});

export const requestCodeReply = z.object({
  expiresIn: z.number().int().describe('Seconds for which the code works.'),
  resendAfterS: z.number().int(),
});

export const MAX_DEVICE_NAME_LENGTH = 80;

export const verifyCodeBody = z.object({
  email: emailAddress,
  code: signInCode,
  deviceName: z
    .string()
    .max(MAX_DEVICE_NAME_LENGTH)
    .regex(/^[^\0]*$/)
    .optional()
    .describe('For the list of devices.'),
});

/** The body of both refresh and sign-out. */
export const refreshBody = z.object({ refreshToken: z.string().min(1).max(512) });

export const sessionReply = z.object({
  userId: z.uuid(),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.number().int().describe('Seconds for which the access token works.'),
});

const device = z.object({
  id: z.uuid(),
  name: z.string().nullable(),
  signedInAtMs: z.number().int().nullable().describe('Null for a sign-in before release 2.0.0.'),
  seenAtMs: z.number().int().describe('When it last got tokens.'),
  isThisOne: z.boolean(),
});

export const devicesReply = z.object({ devices: z.array(device).describe('The last seen first.') });

export type Device = z.infer<typeof device>;
export type RequestCodeReply = z.infer<typeof requestCodeReply>;
export type SessionReply = z.infer<typeof sessionReply>;
