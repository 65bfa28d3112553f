import { linkInfo, linksReply } from '@bike/protocol/links';
import type { LinkChange, LinkInfo, NewLinkBody, StageBody } from '@bike/protocol/links';
import { paths } from '@bike/protocol/paths';
import type { Backend } from '../backup/client/backend.ts';

export interface LinkClient {
  list(): Promise<LinkInfo[]>;
  create(link: NewLinkBody): Promise<LinkInfo>;
  change(id: string, change: LinkChange): Promise<unknown>;
  revoke(id: string): Promise<unknown>;
  putStage(id: string, tripId: string, stage: StageBody): Promise<unknown>;
  removeStage(id: string, tripId: string): Promise<unknown>;
}

export function linkClient(backend: () => Promise<Backend>): LinkClient {
  const send: Backend['send'] = async (request) => (await backend()).send(request);
  const stagePath = (id: string, tripId: string): string => `${paths.links}/${id}/stages/${tripId}`;
  return {
    list: async () => (await (await send({ method: 'GET', path: paths.links })).json(linksReply)).links,
    create: async (json) => (await send({ method: 'POST', path: paths.links, json })).json(linkInfo),
    change: (id, json) => send({ method: 'POST', path: `${paths.links}/${id}`, json }),
    revoke: (id) => send({ method: 'DELETE', path: `${paths.links}/${id}` }),
    // As an upload, which may take as long as it makes progress.
    putStage: (id, tripId, stage) =>
      send({
        method: 'PUT',
        path: stagePath(id, tripId),
        headers: { 'Content-Type': 'application/json' },
        body: new TextEncoder().encode(JSON.stringify(stage)),
      }),
    removeStage: (id, tripId) => send({ method: 'DELETE', path: stagePath(id, tripId) }),
  };
}
