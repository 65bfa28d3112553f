import { encryptionHeaders, keyringReply, phaseOf, tagOf, writesSealed } from '@bike/protocol/encryption';
import type { Keyring, Phase } from '@bike/protocol/encryption';
import { paths } from '@bike/protocol/paths';
import { Mutex } from 'async-mutex';
import base64 from 'base64-js';
import { RiderError } from '../../errors.ts';
import { failedWith } from '../client/cloud-store.ts';
import type { Send } from '../client/requests.ts';
import type { Held, HeldKeys } from './held-keys.ts';
import { isSignedWith, signKeyring, unwrapKey, wrapKey } from './keyring.ts';
import type { Cipher } from './ports.ts';
import { sealerOf } from './sealed-reader.ts';
import type { Sealer } from './sealed-reader.ts';
import { KEY_BYTES } from './subkey.ts';

/** 'locked' needs the recovery key. 'undone': the server has less encryption than before, and no proof that the rider chose so. */
export type EncryptionState = Phase | 'locked' | 'undone';

/** How this device may use the account's objects. */
export interface Access {
  readonly state: EncryptionState;
  readonly keyringTag: string;
  /** Null unless there are sealed objects, and this device has their key. */
  readonly sealer: Sealer | null;
  /** The rider has neither used nor turned down encryption. */
  readonly isUndecided: boolean;
}

/** One account's master key on this device, and the rules by which the server's keyring is believed. */
export interface Vault {
  access(): Access;
  refresh(): Promise<void>;
  turnOn(recoveryKey: string): Promise<void>;
  turnOff(): Promise<void>;
  decline(): Promise<void>;
  unlock(recoveryKey: string): Promise<void>;
  replaceRecoveryKey(recoveryKey: string): Promise<void>;
  /** Ends the conversion that went on under this access. */
  finish(converted: Access): Promise<void>;
}

/** Whether plain bytes are written, only read, or neither. */
const STRENGTH: Record<Phase, number> = { off: 0, opening: 0, sealing: 1, on: 2 };

interface VaultNeeds {
  readonly cipher: Cipher;
  readonly keys: HeldKeys;
  readonly send: Send;
  readonly onChange: () => void;
  /** Once it aborts, nothing more is stored. */
  readonly signal: AbortSignal;
}

export async function openVault(
  userId: string,
  { cipher, keys, send, onChange, signal }: VaultNeeds,
): Promise<Vault> {
  const mutex = new Mutex();
  let held = await keys.read(userId);
  /** What the server last said, believed or not. */
  let served = held.keyring;
  let access = judge();

  function masterKey(): Uint8Array | null {
    return held.masterKey === null ? null : base64.toByteArray(held.masterKey);
  }

  function isOurs(keyring: Keyring | null): keyring is Keyring {
    const key = masterKey();
    return key !== null && keyring !== null && isSignedWith(userId, key, keyring);
  }

  /** This device's keyring, if the server's is an earlier one, as after a restore. */
  function newerThanServed(): Keyring | null {
    return isOurs(served) && isOurs(held.keyring) && held.keyring.revision > served.revision
      ? held.keyring
      : null;
  }

  function stateOf(): EncryptionState {
    const phase = phaseOf(served);
    if (isOurs(served)) return STRENGTH[phase] < STRENGTH[phaseOf(newerThanServed())] ? 'undone' : phase;
    if (phase !== 'off') return 'locked';
    return phaseOf(held.keyring) === 'off' ? 'off' : 'undone';
  }

  function judge(): Access {
    const state = stateOf();
    const key = isOurs(served) && state !== 'off' && state !== 'undone' ? masterKey() : null;
    const isUndecided = state === 'off' && served === null && !held.hasDeclined;
    return { state, keyringTag: tagOf(served), sealer: key && sealerOf(cipher, key), isUndecided };
  }

  async function hold(change: Partial<Held>): Promise<void> {
    if (signal.aborted) throw new RiderError({ code: 'signed-out' });
    const next = { ...held, ...change };
    if (JSON.stringify(next) !== JSON.stringify(held)) await keys.write(userId, next);
    held = next;
  }

  async function publish(key: Uint8Array, phase: Phase, wrappedKey: string): Promise<void> {
    const revision = Math.max(held.keyring?.revision ?? 0, served?.revision ?? 0) + 1;
    const next = signKeyring(userId, key, { revision, phase, wrappedKey });
    const headers = { [encryptionHeaders.keyring]: tagOf(served) };
    await send({ method: 'POST', path: paths.encryption, headers, json: next }, { signal });
    served = next;
    await hold({ keyring: next });
  }

  async function fetchKeyring(): Promise<void> {
    served = await send({ method: 'GET', path: paths.encryption }, { signal }).then(
      async (reply) => (await reply.json(keyringReply)).keyring,
      // A server of release 1.1.0 has no such route.
      (error: unknown) => (failedWith(error, 'not_found') ? null : Promise.reject(error as Error)),
    );
    const [state, newer, key] = [stateOf(), newerThanServed(), masterKey()];
    if (state === 'undone' || (state === 'locked' && isOurs(held.keyring) && held.keyring.phase !== 'off'))
      return;
    if (!newer || !key) return hold({ keyring: served });
    // The rider's last choice and last recovery key stand.
    const direction = writesSealed(newer.phase) ? 'sealing' : 'opening';
    await publish(key, newer.phase === state ? state : direction, newer.wrappedKey);
  }

  function unlocked(): { key: Uint8Array; keyring: Keyring } {
    const key = masterKey();
    if (!key || !isOurs(served)) throw new RiderError({ code: 'backup-locked' });
    return { key, keyring: served };
  }

  function alone(work: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await work();
      } finally {
        const next = judge();
        const facts = ['state', 'keyringTag', 'isUndecided'] as const;
        if (facts.some((fact) => next[fact] !== access[fact])) {
          access = next;
          onChange();
        }
      }
    });
  }

  const afresh = (work: () => Promise<void>): Promise<void> => alone(() => fetchKeyring().then(work));

  return {
    access: () => access,
    refresh: () => alone(fetchKeyring),
    decline: () => alone(() => hold({ hasDeclined: true })),

    turnOn: (recoveryKey) =>
      afresh(async () => {
        const state = stateOf();
        if (state === 'locked') throw new RiderError({ code: 'backup-locked' });
        const key = (state === 'off' ? null : masterKey()) ?? cipher.randomBytes(KEY_BYTES);
        const wrappedKey = await wrapKey(cipher, userId, key, recoveryKey);
        // Kept first, since the server may take the keyring and its reply be lost.
        await hold({ masterKey: base64.fromByteArray(key) });
        await publish(key, state === 'on' ? state : 'sealing', wrappedKey).catch((error: unknown) => {
          throw failedWith(error, 'not_found') ? new RiderError({ code: 'server-cannot-encrypt' }) : error;
        });
      }),

    turnOff: () =>
      afresh(async () => {
        if (phaseOf(served) === 'off') return hold({ keyring: served, hasDeclined: true });
        const { key, keyring } = unlocked();
        await publish(key, 'opening', keyring.wrappedKey);
      }),

    unlock: (recoveryKey) =>
      afresh(async () => {
        if (!served || stateOf() !== 'locked') return;
        const key = await unwrapKey(cipher, userId, served, recoveryKey);
        await hold({ masterKey: base64.fromByteArray(key) });
        await fetchKeyring();
      }),

    replaceRecoveryKey: (recoveryKey) =>
      afresh(async () => {
        if (stateOf() === 'undone') throw new RiderError({ code: 'encryption-undone' });
        const { key, keyring } = unlocked();
        await publish(key, keyring.phase, await wrapKey(cipher, userId, key, recoveryKey));
      }),

    finish: (converted) =>
      alone(async () => {
        if (converted.keyringTag !== tagOf(served)) return;
        const { key, keyring } = unlocked();
        await publish(key, writesSealed(keyring.phase) ? 'on' : 'off', keyring.wrappedKey);
      }),
  };
}
