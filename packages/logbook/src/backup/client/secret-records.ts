import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { SecretStore } from './ports.ts';

/** Values by key, in one entry of the keychain. */
export interface SecretRecords<Value> {
  read(key: string): Promise<Value | undefined>;
  /** Null forgets the key. */
  write(key: string, next: Value | null): Promise<void>;
}

export function secretRecords<Value>(store: SecretStore, schema: z.ZodType<Value>): SecretRecords<Value> {
  const mutex = new Mutex();
  const readAll = async (): Promise<Partial<Record<string, Value>>> =>
    z.record(z.string(), schema).parse(JSON.parse((await store.read()) ?? '{}'));
  return {
    read: async (key) => (await readAll())[key],
    write: (key, next) =>
      mutex.runExclusive(async () =>
        store.write(JSON.stringify({ ...(await readAll()), [key]: next ?? undefined })),
      ),
  };
}
