import bytes from 'bytes';
import { z } from 'zod';

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const size = z
  .string()
  .regex(/^\d+(\.\d+)? *([kmgt]?b)?$/i, 'Give a size, such as 500MB or 10GB.')
  .transform((text) => bytes.parse(text) ?? 0);

const webUrl = z.url({ protocol: /^https?$/, error: 'Give an http:// or https:// URL.' });

const variables = z
  .object({
    BIKE_SECRET: z.string().min(32, 'Give at least 32 random characters.').optional(),
    BIKE_QUOTA: size.prefault('10GB'),
    BIKE_RESERVE: size.prefault('200MB'),
    BIKE_ALLOW: list
      .pipe(
        z.array(
          z
            .string()
            .toLowerCase()
            .regex(/@|^\*$/, 'List addresses and @domains, or give * for everyone.'),
        ),
      )
      .optional(),
    BIKE_TRUST_PROXY: list.optional(),
    BIKE_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    BIKE_DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Give a postgres:// URL.')
      .optional(),
    BIKE_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Give an smtp:// or smtps:// URL.' }).optional(),
    BIKE_MAIL_FROM: z.string().default('Bike Trip Recorder <no-reply@localhost>'),
    BIKE_MAP_STYLE: webUrl.default('https://tiles.openfreemap.org/styles/liberty'),
    BIKE_MAP_STYLE_DARK: webUrl.default('https://tiles.openfreemap.org/styles/dark'),
    BIKE_S3_BUCKET: z.string().optional(),
    BIKE_S3_ENDPOINT: webUrl.optional(),
    BIKE_S3_REGION: z.string().default('us-east-1'),
    BIKE_S3_ACCESS_KEY_ID: z.string().optional(),
    BIKE_S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .superRefine((given, context) => {
    const needs = (name: keyof typeof given, other: keyof typeof given): void => {
      if (given[name] && !given[other]) {
        context.addIssue({ code: 'custom', path: [other], message: `It is needed with ${name}.` });
      }
    };
    // An instance with a secret of its own would turn down the tokens of the others.
    needs('BIKE_DATABASE_URL', 'BIKE_SECRET');
    needs('BIKE_S3_ENDPOINT', 'BIKE_S3_BUCKET');
    needs('BIKE_S3_ACCESS_KEY_ID', 'BIKE_S3_SECRET_ACCESS_KEY');
    needs('BIKE_S3_SECRET_ACCESS_KEY', 'BIKE_S3_ACCESS_KEY_ID');
  });

export interface S3Settings {
  bucket: string;
  region: string;
  endpoint?: string;
  credentials?: { accessKeyId: string; secretAccessKey: string };
}

export interface Settings {
  secret?: string;
  quotaBytes: number;
  reserveBytes: number;
  /** Who may sign in: a list of addresses and @domains, or only those who have an account. */
  allowed: string[] | 'existing' | 'everyone';
  trustedProxies?: string[];
  logLevel: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** Under the line of a shared link. */
  mapStyles: { light: string; dark: string };
  s3?: S3Settings;
}

function whoIsAllowed(listed: string[] | undefined, smtpUrl: string | undefined): Settings['allowed'] {
  if (listed) return listed.includes('*') ? 'everyone' : listed;
  // Without mail only the operator sees the codes, and so decides who comes in.
  return smtpUrl ? 'existing' : 'everyone';
}

/** An empty variable counts as unset. The error names each wrong variable, never its value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = variables.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  const given = parsed.data;
  const { BIKE_S3_BUCKET: bucket, BIKE_S3_ACCESS_KEY_ID: accessKeyId } = given;
  const secretAccessKey = given.BIKE_S3_SECRET_ACCESS_KEY;
  const credentials = accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined;
  return {
    secret: given.BIKE_SECRET,
    quotaBytes: given.BIKE_QUOTA,
    reserveBytes: given.BIKE_RESERVE,
    allowed: whoIsAllowed(given.BIKE_ALLOW, given.BIKE_SMTP_URL),
    trustedProxies: given.BIKE_TRUST_PROXY,
    logLevel: given.BIKE_LOG_LEVEL,
    databaseUrl: given.BIKE_DATABASE_URL,
    smtpUrl: given.BIKE_SMTP_URL,
    mailFrom: given.BIKE_MAIL_FROM,
    mapStyles: { light: given.BIKE_MAP_STYLE, dark: given.BIKE_MAP_STYLE_DARK },
    s3: bucket
      ? { bucket, region: given.BIKE_S3_REGION, endpoint: given.BIKE_S3_ENDPOINT, credentials }
      : undefined,
  };
}
