import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

type Purpose = 'access-key' | 'address' | 'client' | 'code' | 'refresh-token' | 'successor';

/** One secret serves every purpose, and a hash made for one is worthless for another. */
export type KeyedHash = (purpose: Purpose, text: string) => string;

export const keyedHash =
  (secret: string): KeyedHash =>
  (purpose, text) =>
    createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** The secret in the data folder, made on first start and readable by its owner only. */
export async function storedSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret');
  if (!existsSync(path)) {
    await writeFile(`${path}.new`, `${randomToken()}\n`, { mode: 0o600, flush: true });
    await rename(`${path}.new`, path);
  }
  const secret = (await readFile(path, 'utf8')).trim();
  if (secret.length < 32) {
    throw new Error(`${path} is damaged. Restore it, or delete it to make everyone sign in again.`);
  }
  return secret;
}
