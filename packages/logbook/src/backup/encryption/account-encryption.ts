import { encryptionHeaders } from '@bike/protocol/encryption';
import type { Context } from '../../context.ts';
import type { Job } from '../../pace.ts';
import { failedWith } from '../client/cloud-store.ts';
import type { CloudStore } from '../client/cloud-store.ts';
import type { CloudPorts } from '../client/ports.ts';
import type { Send } from '../client/requests.ts';
import { convertObjects } from './convert.ts';
import { guardedStore, storeUnder } from './guarded-store.ts';
import { heldKeys } from './held-keys.ts';
import type { EncryptionPorts } from './ports.ts';
import { openVault } from './vault.ts';
import type { Vault } from './vault.ts';

/** The encryption of the account that is signed in. This is the part whose code loads on first use. */
export interface AccountEncryption {
  readonly vault: Vault;
  readonly store: CloudStore;
  /** The keys of objects that failed to open since the launch. */
  readonly tampered: ReadonlySet<string>;
  /** Takes up a conversion, if one is under way. */
  convert(onProgress: Job['onProgress']): Promise<'done' | 'wifi'>;
  /** Stops all work and erases the master key. With `forget`, all else too. */
  close(forget: boolean): Promise<void>;
}

export async function openAccountEncryption(
  context: Context,
  { cipher, keyStore, network }: CloudPorts & EncryptionPorts,
  { userId, send, onChange }: { userId: string; send: Send; onChange: () => void },
): Promise<AccountEncryption> {
  const keys = heldKeys(keyStore);
  const closing = new AbortController();
  const { signal } = closing;
  const vault = await openVault(userId, { cipher, keys, send, onChange, signal });
  const tampered = new Set<string>();

  function onChecked(key: string, isIntact: boolean): void {
    if (tampered.has(key) !== isIntact) return;
    if (isIntact) tampered.delete(key);
    else tampered.add(key);
    context.changes.announce('cloud');
  }

  const movesVideos = async (): Promise<boolean> =>
    context.settings.current().videosOnMobileData || (await network.connection()) === 'unmetered';

  async function convert(onProgress: Job['onProgress']): Promise<'done' | 'wifi'> {
    const access = vault.access();
    const { sealer } = access;
    if (!sealer || (access.state !== 'sealing' && access.state !== 'opening')) return 'done';
    const store = storeUnder(context, access, send, { [encryptionHeaders.conversion]: 'true' });
    const toSealed = access.state === 'sealing';
    const stored = storeUnder(context, { ...access, sealer: null }, send);
    const formerNameOf = (key: string): string => (toSealed ? key : sealer.hide(key));
    try {
      const outcome = await convertObjects(context, {
        userId,
        store,
        getStored: (key) => stored.getObject(formerNameOf(key), { signal }),
        open: (key, sealed) => sealer.open(formerNameOf(key), sealed),
        onDamaged: (key) => onChecked(key, false),
        toSealed,
        movesVideos,
        signal,
        onProgress,
      });
      if (outcome === 'done') await vault.finish(access);
      return outcome;
    } catch (error) {
      if (!failedWith(error, 'encryption_changed')) throw error;
      await vault.refresh();
      if (vault.access() === access) throw error;
      return convert(onProgress);
    }
  }

  return {
    vault,
    store: guardedStore(context, vault, send, onChecked),
    tampered,
    convert,
    async close(forget) {
      closing.abort();
      await keys.write(userId, forget ? null : { ...(await keys.read(userId)), masterKey: null });
    },
  };
}
