import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { type ClientRequest, request } from 'node:http';
import type { SessionReply } from '@bike/protocol/auth';
import { type ErrorCode, type ErrorReply, errorReply, errorStatus } from '@bike/protocol/errors';
import { mediaKey, tripKey, userPrefix } from '@bike/protocol/keys';
import { listReply, usageReply } from '@bike/protocol/objects';
import { paths } from '@bike/protocol/paths';
import { postJson } from './client.ts';
import type { TestServer } from './test-server.ts';

export const QUOTA_BYTES = 16 * 1024 * 1024;

type Headers = Record<string, string>;

/** A rider's calls, each sent to the address that `url` gives next. */
export function riderOf(session: SessionReply, url: () => string) {
  const authorization = `Bearer ${session.accessToken}`;
  const call = (method: string, path: string, headers: Headers = {}, body?: RequestInit['body']) =>
    fetch(url() + path, { method, body, duplex: 'half', headers: { authorization, ...headers } });
  const at = (key: string) => `${paths.objects}/${key}`;
  return {
    ...session,
    call,
    newTripKey: () => tripKey(session.userId, randomUUID()),
    newMediaKey: () => mediaKey(session.userId, randomUUID()),
    put: (key: string, body: RequestInit['body'], headers?: Headers) => call('PUT', at(key), headers, body),
    get: (key: string, headers?: Headers) => call('GET', at(key), headers),
    read: async (key: string) => Buffer.from(await (await call('GET', at(key))).arrayBuffer()),
    delete: (key: string, headers?: Headers) => call('DELETE', at(key), headers),
    /** An upload whose bytes the test sends by hand. */
    openUpload: (key: string, headers: Headers = {}): ClientRequest =>
      request(url() + at(key), { method: 'PUT', headers: { authorization, ...headers } }).on(
        'error',
        () => undefined,
      ),
    list: async (query = `prefix=${userPrefix(session.userId)}`) =>
      listReply.parse(await (await call('GET', `${paths.objects}?${query}`)).json()),
    usage: async () => usageReply.parse(await (await call('GET', paths.usage)).json()),
  };
}

/** Instances that share a clock, stores and a mailbox, behind a round-robin balancer. */
export function deploymentOf(
  instances: TestServer[],
  clock: { ms: number },
  blobs: () => Promise<string[]>,
  mailbox = instances[0].mailbox,
) {
  let turn = 0;
  const url = () => instances[turn++ % instances.length].url;
  const post = (path: string, body: unknown, headers?: Headers) => postJson(url() + path, body, headers);
  const newAddress = () => `${randomUUID()}@example.com`;

  async function askCode(email: string) {
    assert.equal((await post(paths.requestCode, { email })).status, 200);
    return mailbox.lastCode(email);
  }
  const verify = (email: string, code: string) => post(paths.verifyCode, { email, code });
  const riderFrom = async (reply: Response) => {
    assert.equal(reply.status, 200);
    return riderOf((await reply.json()) as SessionReply, url);
  };

  return {
    url,
    mailbox,
    blobs,
    post,
    newAddress,
    askCode,
    verify,
    riderFrom,
    signIn: async (email = newAddress()) => riderFrom(await verify(email, await askCode(email))),
    refresh: (refreshToken: string) => post(paths.refresh, { refreshToken }),
    pass: (seconds: number) => void (clock.ms += seconds * 1000),
    logs: () => instances.flatMap(({ logLines }) => logLines).join(''),
  };
}

export type Deployment = ReturnType<typeof deploymentOf>;

export async function assertRefused(
  reply: Response | Promise<Response>,
  code: ErrorCode,
): Promise<ErrorReply> {
  const response = await reply;
  const body = errorReply.parse(await response.json());
  assert.deepEqual([body.error, response.status], [code, errorStatus[code]]);
  return body;
}

export const etagIn = (response: Response): string =>
  response.headers.get('etag') ?? assert.fail(`No ETag in a ${response.status}.`);

export const wrongCodeFor = (code: string): string => (code === '000000' ? '000001' : '000000');

/** Sends `count` requests at once, and counts the replies by error code, or as "ok". */
export async function race(
  count: number,
  send: (index: number) => Promise<Response>,
): Promise<Record<string, number>> {
  const tally: Record<string, number> = {};
  for (const reply of await Promise.all(Array.from({ length: count }, (_, index) => send(index)))) {
    const outcome = reply.ok ? 'ok' : errorReply.parse(await reply.json()).error;
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
