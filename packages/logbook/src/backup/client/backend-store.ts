import { listReply, objectInfo } from '@bike/protocol/objects';
import type { ListReply, ObjectInfo } from '@bike/protocol/objects';
import { paths } from '@bike/protocol/paths';
import { failedWith } from './cloud-store.ts';
import type { CloudStore, WriteOptions } from './cloud-store.ts';
import { unreachable } from './requests.ts';
import type { Send } from './requests.ts';

/** The objects on the app's own server. `send` adds the session's token. */
export function backendCloudStore(send: Send): CloudStore {
  const pathOf = (key: string): string => `${paths.objects}/${key}`;
  return {
    async putObject(key, body, { ifMatch, ...job } = {}) {
      const reply = await send(
        {
          method: 'PUT',
          path: pathOf(key),
          headers: precondition(ifMatch),
          body,
        },
        job,
      );
      return (await reply.json(objectInfo)).etag;
    },
    async getObject(key, job) {
      try {
        const { etag, chunks } = await send({ method: 'GET', path: pathOf(key) }, job);
        if (etag === null) throw unreachable();
        // A proxy that compresses the reply marks the tag as weak, and a weak one never matches.
        return { etag: etag.replace(/^W\//, ''), chunks };
      } catch (error) {
        if (failedWith(error, 'not_found')) return null;
        throw error;
      }
    },
    async list(prefix) {
      const pages: ObjectInfo[][] = [];
      let cursor: string | null = null;
      do {
        const query = new URLSearchParams({ prefix, ...(cursor !== null && { cursor }) }).toString();
        const page: ListReply = await (
          await send({ method: 'GET', path: `${paths.objects}?${query}` })
        ).json(listReply);
        pages.push(page.objects);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return pages.flat();
    },
    async delete(key, ifMatch) {
      await send({ method: 'DELETE', path: pathOf(key), headers: precondition(ifMatch) });
    },
  };
}

function precondition(ifMatch: WriteOptions['ifMatch']): Record<string, string> {
  if (ifMatch === undefined) return {};
  return ifMatch === null ? { 'If-None-Match': '*' } : { 'If-Match': ifMatch };
}
