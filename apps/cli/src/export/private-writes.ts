import { randomUUID } from 'node:crypto';
import { bytesSource, chunksOf } from '@bike/core/formats/packing/bytes';
import type { ByteSource } from '@bike/core/formats/packing/bytes';
import type { CloudStore } from '@bike/logbook/backup/client/cloud-store';
import type { ObjectReader } from '@bike/logbook/backup/encryption/sealed-reader';

/** A device that restores also leaves notes for the others. Here it alone sees what it writes. */
export function withPrivateWrites(reader: ObjectReader): CloudStore {
  /** Null for what is deleted. */
  const written = new Map<string, { etag: string; body: ByteSource } | null>();
  return {
    putObject(key, body) {
      const etag = randomUUID();
      written.set(key, { etag, body: body instanceof Uint8Array ? bytesSource(body) : body });
      return Promise.resolve(etag);
    },
    delete: (key) => Promise.resolve(void written.set(key, null)),
    async getObject(key, job) {
      const own = written.get(key);
      return own === undefined
        ? await reader.getObject(key, job)
        : own && { etag: own.etag, chunks: chunksOf(own.body) };
    },
    async list(prefix) {
      const own = [...written].flatMap(([key, object]) =>
        object && key.startsWith(prefix)
          ? [{ key, etag: object.etag, sizeBytes: object.body.sizeBytes }]
          : [],
      );
      const others = (await reader.list(prefix)).filter(({ key }) => !written.has(key));
      return [...own, ...others].sort((a, b) => (a.key < b.key ? -1 : 1));
    },
  };
}
