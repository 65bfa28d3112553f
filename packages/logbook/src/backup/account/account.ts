import type { RequestCodeReply } from '@bike/protocol/auth';
import type { UsageReply } from '@bike/protocol/objects';
import type { Backend } from '../client/backend.ts';
import { failedWith } from '../client/cloud-store.ts';
import type { CloudPorts } from '../client/ports.ts';
import type { Context } from '../../context.ts';
import { problemOf, RiderError } from '../../errors.ts';
import type { EncryptionLayer } from '../encryption/encryption.ts';
import type { Sync } from '../sync/sync.ts';
import { parseServerUrl } from './server-url.ts';

export interface Account {
  /** Null until the rider names a server, in a build that has none. */
  serverUrl(): string | null;
  /** Only while signed out, so that a token never goes to another server. */
  setServerUrl(typed: string): Promise<void>;
  requestCode(email: string): Promise<RequestCodeReply>;
  signIn(email: string, code: string): Promise<void>;
  /** Trips stay on the device. */
  signOut(): Promise<void>;
  usage(): Promise<UsageReply>;
  /** Deletes all that the server holds. Trips stay on the device. */
  deleteAccount(): Promise<void>;
}

/** Gives the chosen server's backend. Its code loads on first use, which for most riders is never. */
export function backendProvider({ settings, clock }: Context, ports: CloudPorts): () => Promise<Backend> {
  let connected: { url: string; backend: Backend } | undefined;
  return async () => {
    const { connectBackend } = await import('../client/backend.ts');
    const url = settings.current().serverUrl ?? ports.defaultServerUrl;
    if (url === null) throw new RiderError({ code: 'no-server' });
    if (connected?.url !== url) connected = { url, backend: connectBackend(url, ports, clock) };
    return connected.backend;
  };
}

export function createAccount(
  { settings }: Context,
  ports: CloudPorts,
  sync: Sync,
  backend: () => Promise<Backend>,
  leaving: EncryptionLayer['leaving'],
): Account {
  const serverUrl = (): string | null => settings.current().serverUrl ?? ports.defaultServerUrl;

  async function signingIn<Result>(step: (backend: Backend) => Promise<Result>): Promise<Result> {
    try {
      return await step(await backend());
    } catch (error) {
      if (!failedWith(error, 'unreachable')) throw error;
      throw new RiderError({ code: 'sign-in-unreachable' });
    }
  }

  return {
    serverUrl,
    async setServerUrl(typed) {
      if (sync.rider()) throw new RiderError({ code: 'server-in-use' });
      await settings.update({ serverUrl: parseServerUrl(typed) });
    },
    requestCode: (email) => signingIn((server) => server.requestCode(email)),
    async signIn(email, code) {
      // Pinned, so that an update with another default server is not sent this one's tokens.
      await settings.update({ serverUrl: serverUrl() });
      const identity = await signingIn((server) => server.verifyCode(email, code));
      await leaving(() => sync.begin(identity));
    },
    async signOut() {
      await leaving(() => sync.end());
      await (await backend()).signOut();
    },
    usage: async () => (await backend()).usage(),
    async deleteAccount() {
      await (await backend()).deleteAccount();
      await leaving(() => sync.end({ forget: true }), { forget: true }).catch((error: unknown) => {
        throw new RiderError({ code: 'deleted-but-signed-in', because: problemOf(error) });
      });
    },
  };
}
