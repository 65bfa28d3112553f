import {
  devicesReply,
  MAX_DEVICE_NAME_LENGTH,
  refreshBody,
  requestCodeBody,
  requestCodeReply,
  sessionReply,
  verifyCodeBody,
} from '@bike/protocol/auth';
import type { Device, RequestCodeReply, SessionReply } from '@bike/protocol/auth';
import { usageReply } from '@bike/protocol/objects';
import type { UsageReply } from '@bike/protocol/objects';
import { paths } from '@bike/protocol/paths';
import type { z } from 'zod';
import type { Clock } from '../../clock.ts';
import { RiderError } from '../../errors.ts';
import { CloudError, failedWith } from './cloud-store.ts';
import type { CloudPorts } from './ports.ts';
import { sender } from './requests.ts';
import type { Send } from './requests.ts';

/** One server, and this device's session with it. */
export interface Backend {
  readonly url: string;
  /** Adds the session's token. */
  readonly send: Send;
  requestCode(email: string, language?: string): Promise<RequestCodeReply>;
  verifyCode(email: string, code: string): Promise<{ userId: string; email: string }>;
  /** Forgets the tokens, after giving `end` the one that `endSession` needs. */
  signOut(end: (refreshToken: string) => Promise<void>): Promise<void>;
  endSession(refreshToken: string): Promise<void>;
  usage(): Promise<UsageReply>;
  devices(): Promise<Device[]>;
  signOutDevice(deviceId: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function connectBackend(
  serverUrl: string,
  { http, secrets, deviceName }: CloudPorts,
  clock: Clock,
): Backend {
  const send = sender(serverUrl, { http, clock });
  const post = (path: string, json: unknown): ReturnType<Send> => send({ method: 'POST', path, json });
  let session: SessionReply | undefined;
  let refreshing: Promise<SessionReply> | undefined;

  async function currentSession(): Promise<SessionReply> {
    if (session) return session;
    // A phone set up from another's backup has its database, but not its keychain.
    const secret = await secrets.read();
    if (secret === null) throw new CloudError('session_ended');
    return (session ??= sessionReply.parse(JSON.parse(secret)));
  }

  async function begin(path: string, json: unknown): Promise<SessionReply> {
    const begun = (session = await (await post(path, json)).json(sessionReply));
    await secrets.write(JSON.stringify(begun));
    return begun;
  }

  /** Requests that were refused together share one refresh, since each refresh token works once. */
  function renewed(refused: SessionReply): Promise<SessionReply> {
    if (session !== refused) return currentSession();
    refreshing ??= begin(paths.refresh, refreshBody.parse(refused)).finally(() => (refreshing = undefined));
    return refreshing;
  }

  // Tokens are renewed when refused, not by their expiry, so the device's clock does not matter.
  const sendSigned: Send = async (request, job) => {
    const sendAs = ({ accessToken }: SessionReply): ReturnType<Send> =>
      send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } }, job);
    const first = await currentSession();
    try {
      return await sendAs(first);
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
      return sendAs(await renewed(first));
    }
  };

  async function forget(): Promise<void> {
    session = undefined;
    await secrets.clear();
  }

  return {
    url: serverUrl,
    send: sendSigned,
    requestCode: async (email, language) =>
      (await post(paths.requestCode, checked(requestCodeBody, { email, language }))).json(requestCodeReply),
    async verifyCode(email, code) {
      const body = checked(verifyCodeBody, {
        email,
        code,
        deviceName: deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH),
      });
      return { userId: (await begin(paths.verifyCode, body)).userId, email: body.email };
    },
    async signOut(end) {
      await refreshing?.catch(() => undefined);
      const ended = await currentSession().catch(() => null);
      if (ended) await end(ended.refreshToken);
      await forget();
    },
    endSession: async (refreshToken) => void (await post(paths.signOut, { refreshToken })),
    usage: async () => (await sendSigned({ method: 'GET', path: paths.usage })).json(usageReply),
    devices: async () =>
      (await (await sendSigned({ method: 'GET', path: paths.devices })).json(devicesReply)).devices,
    async signOutDevice(deviceId) {
      await sendSigned({ method: 'DELETE', path: `${paths.devices}/${deviceId}` });
    },
    async deleteAccount() {
      await sendSigned({ method: 'DELETE', path: paths.account });
      await forget();
    },
  };
}

function checked<Body>(schema: z.ZodType<Body>, typed: unknown): Body {
  const result = schema.safeParse(typed);
  if (result.success) return result.data;
  const [{ path, code }] = result.error.issues;
  if (path[0] === 'code') throw new RiderError({ code: 'bad-sign-in-code' });
  throw new RiderError({ code: code === 'too_big' ? 'email-too-long' : 'bad-email' });
}
