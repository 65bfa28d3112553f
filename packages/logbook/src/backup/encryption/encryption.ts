import type { Context } from '../../context.ts';
import { problemOf, RiderError } from '../../errors.ts';
import type { ExportedFile } from '../../export/exports.ts';
import { SCRATCH_FOLDER } from '../../files/ports.ts';
import { writeFile } from '../../files/transfer.ts';
import type { Progress } from '../../pace.ts';
import type { Problem } from '../../problems.ts';
import type { Backend } from '../client/backend.ts';
import type { CloudStore } from '../client/cloud-store.ts';
import type { CloudPorts } from '../client/ports.ts';
import type { Sync } from '../sync/sync.ts';
import type { AccountEncryption } from './account-encryption.ts';
import type { EncryptionPorts } from './ports.ts';
import { newRecoveryKey } from './recovery-key.ts';
import type { EncryptionState, Vault } from './vault.ts';

/** How a switch on or off is getting on, on this device. */
interface Switching {
  /** In objects. */
  readonly progress: Progress | null;
  readonly waitsForWifi: boolean;
  /** It is retried by itself. */
  readonly problem: Problem | null;
}

export interface EncryptionStatus extends Switching {
  readonly state: EncryptionState;
  /** Encryption is to be offered before a backup. */
  readonly isUndecided: boolean;
  /** Objects that were changed or swapped on the server. None of them is used. */
  readonly tamperedCount: number;
}

/** End-to-end encryption of the signed-in account. The topic 'cloud' tells of changes. */
export interface Encryption {
  /** As last known, without asking the server. */
  status(): Promise<EncryptionStatus>;
  refresh(): Promise<void>;
  /** Nothing changes until the rider has saved it, and it is passed to `turnOn` or `replaceRecoveryKey`. */
  newRecoveryKey(): string;
  recoveryKeyFile(recoveryKey: string, name: string): Promise<ExportedFile>;
  /** What is uploaded from now on is sealed. What is in the cloud already follows in the background. */
  turnOn(recoveryKey: string): Promise<void>;
  turnOff(): Promise<void>;
  /** The rider has turned the offer down. */
  decline(): Promise<void>;
  unlock(recoveryKey: string): Promise<void>;
  replaceRecoveryKey(recoveryKey: string): Promise<void>;
}

/** What the rest of backup needs of it. */
export interface EncryptionLayer {
  readonly encryption: Encryption;
  readonly openStore: () => Promise<CloudStore>;
  /** Runs a step that may leave the account, and if it does, erases that account's master key from this device. */
  readonly leaving: (step: () => Promise<void>, options?: { forget: boolean }) => Promise<void>;
}

interface EncryptionNeeds {
  readonly backend: () => Promise<Backend>;
  readonly sync: () => Pick<Sync, 'rider' | 'syncNow'>;
}

const AT_REST: Switching = { progress: null, waitsForWifi: false, problem: null };

export function createEncryption(
  context: Context,
  ports: CloudPorts & EncryptionPorts,
  { backend, sync }: EncryptionNeeds,
): EncryptionLayer {
  const { db, changes, outbox, settings } = context;
  const accounts = new Map<string, Promise<AccountEncryption>>();
  let switching = AT_REST;

  function show(next: Partial<Switching>): void {
    switching = { ...AT_REST, ...next };
    changes.announce('cloud');
  }

  const queue = outbox.queue('encryption', async (userId) => {
    if (sync().rider()?.userId !== userId) return 'done';
    if ((await ports.network.connection()) === 'offline') return 'wait';
    try {
      const outcome = await (await accountOf(userId)).convert((progress) => show({ progress }));
      show({ waitsForWifi: outcome === 'wifi' });
      return outcome === 'wifi' ? 'wait' : 'done';
    } catch (error) {
      show({ problem: sync().rider()?.userId === userId ? problemOf(error) : null });
      throw error;
    }
  });

  /** A failure is the database's. The next launch finds the conversion again. */
  function convertIfDue(userId: string, vault: Vault): void {
    const { state } = vault.access();
    if (state === 'sealing' || state === 'opening')
      db.write((tx) => queue.add(tx, userId)).catch(() => undefined);
  }

  async function open(userId: string): Promise<AccountEncryption> {
    const { openAccountEncryption } = await import('./account-encryption.ts');
    const account: AccountEncryption = await openAccountEncryption(context, ports, {
      userId,
      send: async (request, job) => (await backend()).send(request, job),
      onChange() {
        changes.announce('cloud');
        convertIfDue(userId, account.vault);
      },
    });
    convertIfDue(userId, account.vault);
    return account;
  }

  function accountOf(userId = sync().rider()?.userId): Promise<AccountEncryption> {
    if (userId === undefined) return Promise.reject(new RiderError({ code: 'signed-out' }));
    const account = accounts.get(userId) ?? open(userId);
    accounts.set(userId, account);
    // The keychain of a phone that has not been unlocked since it started can be read later.
    account.catch(() => accounts.delete(userId));
    return account;
  }

  /** Whatever waited for the rider's answer goes on. */
  async function change(work: (vault: Vault) => Promise<void>): Promise<void> {
    await work((await accountOf()).vault);
    sync()
      .syncNow()
      .catch(() => undefined);
  }

  function wakeIfWaiting(): void {
    if (accounts.size > 0) queue.wake().catch(() => undefined);
  }
  ports.network.subscribe(wakeIfWaiting);
  settings.observe(async (tx) => {
    if (switching.waitsForWifi) tx.afterCommit(wakeIfWaiting);
  });

  return {
    openStore: async () => (await accountOf()).store,
    async leaving(step, options) {
      const userId = sync().rider()?.userId;
      await step();
      if (userId === undefined || userId === sync().rider()?.userId) return;
      await (await accountOf(userId)).close(options?.forget ?? false).finally(() => accounts.delete(userId));
      show(AT_REST);
    },
    encryption: {
      async status() {
        const { vault, tampered } = await accountOf();
        const { state, isUndecided } = vault.access();
        return { ...switching, state, isUndecided, tamperedCount: tampered.size };
      },
      refresh: async () => (await accountOf()).vault.refresh(),
      newRecoveryKey: () => newRecoveryKey(ports.cipher),
      async recoveryKeyFile(recoveryKey, name) {
        const text = new TextEncoder().encode(`${recoveryKey}\n`);
        return {
          file: await writeFile(context.files, `${SCRATCH_FOLDER}/${name}.txt`, [text]),
          mimeType: 'text/plain',
        };
      },
      turnOn: (recoveryKey) => change((vault) => vault.turnOn(recoveryKey)),
      turnOff: () => change((vault) => vault.turnOff()),
      decline: async () => (await accountOf()).vault.decline(),
      unlock: (recoveryKey) => change((vault) => vault.unlock(recoveryKey)),
      replaceRecoveryKey: async (recoveryKey) => (await accountOf()).vault.replaceRecoveryKey(recoveryKey),
    },
  };
}
