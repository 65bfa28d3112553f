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
import { signOutQueue } from './sign-outs.ts';

/** As long as the server honours a code. */
const CODE_LIFE_MS = 10 * 60_000;

export interface Account {
  /** Null until the rider names a server, in a build that has none. */
  serverUrl(): string | null;
  /** Only while signed out, so that a token never goes to another server. */
  setServerUrl(typed: string): Promise<void>;
  /** The mail is written in `language`, if the server speaks it. */
  requestCode(email: string, language?: string): Promise<RequestCodeReply>;
  /** The address whose code has been sent and may still work. It outlasts the screen and the app. */
  awaitedEmail(): string | null;
  abandonCode(): Promise<void>;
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
  context: Context,
  ports: CloudPorts,
  sync: Sync,
  backend: () => Promise<Backend>,
  leaving: EncryptionLayer['leaving'],
): Account {
  const { settings, clock } = context;
  const endOnServer = signOutQueue(context, ports);
  const serverUrl = (): string | null => settings.current().serverUrl ?? ports.defaultServerUrl;

  const abandonCode = (): Promise<void> => settings.update({ codeSent: null });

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
    async requestCode(email, language) {
      const reply = await signingIn((server) => server.requestCode(email, language));
      await settings.update({ codeSent: { email: email.trim(), atMs: clock.nowMs() } });
      return reply;
    },
    awaitedEmail() {
      const { codeSent } = settings.current();
      return codeSent && clock.nowMs() - codeSent.atMs < CODE_LIFE_MS ? codeSent.email : null;
    },
    abandonCode,
    async signIn(email, code) {
      // Pinned, so that an update with another default server is not sent this one's tokens.
      await settings.update({ serverUrl: serverUrl() });
      const identity = await signingIn((server) => server.verifyCode(email, code));
      await abandonCode();
      await leaving(() => sync.begin(identity));
    },
    async signOut() {
      await leaving(() => sync.end());
      const server = await backend();
      await server.signOut((refreshToken) => endOnServer({ serverUrl: server.url, refreshToken }));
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
