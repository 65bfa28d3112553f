import { chunksOf } from '@bike/core/formats/packing/bytes';
import type { ObjectInfo } from '@bike/protocol/objects';
import { Mutex } from 'async-mutex';
import type { FileStore, LocalFile } from '../../files/ports.ts';
import { writeFile } from '../../files/transfer.ts';
import { CloudError } from './cloud-store.ts';
import type { CloudStore } from './cloud-store.ts';

const FOLDER = 'cloud';
/** Each file begins with its ETag, a UUID, so that the two change together. */
const ETAG_BYTES = 36;

/** A cloud in the app's own folder, for development and tests. */
export function folderCloudStore(files: FileStore, newId: () => string): CloudStore {
  const mutex = new Mutex();
  const pathOf = (key: string): string => `${FOLDER}/${encodeURIComponent(key).replaceAll('%2F', '+')}`;
  const etagOf = async (file: LocalFile): Promise<string> =>
    new TextDecoder().decode(await file.read(0, ETAG_BYTES));

  function change<Result>(
    key: string,
    ifMatch: string | null | undefined,
    work: () => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      const file = await files.open(pathOf(key));
      if (ifMatch !== undefined && ifMatch !== (file && (await etagOf(file)))) {
        throw new CloudError('precondition_failed');
      }
      return work();
    });
  }

  return {
    putObject: (key, body, options) =>
      change(key, options?.ifMatch, async () => {
        const etag = newId();
        await writeFile(files, pathOf(key), withEtag(etag, body));
        return etag;
      }),
    async getObject(key) {
      const file = await files.open(pathOf(key));
      return file && { etag: await etagOf(file), chunks: chunksOf(file, { from: ETAG_BYTES }) };
    },
    async list(prefix) {
      const keys = (await files.list(FOLDER)).map((name) => decodeURIComponent(name.replaceAll('+', '/')));
      const objects: ObjectInfo[] = [];
      for (const key of keys.filter((each) => each.startsWith(prefix)).sort()) {
        const file = await files.open(pathOf(key));
        if (file) objects.push({ key, etag: await etagOf(file), sizeBytes: file.sizeBytes - ETAG_BYTES });
      }
      return objects;
    },
    delete: (key, ifMatch) => change(key, ifMatch, () => files.delete(pathOf(key))),
  };
}

async function* withEtag(etag: string, body: Uint8Array | LocalFile): AsyncGenerator<Uint8Array> {
  yield new TextEncoder().encode(etag);
  yield* body instanceof Uint8Array ? [body] : chunksOf(body);
}
