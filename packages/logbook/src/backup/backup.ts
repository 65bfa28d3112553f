import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';
import { backendProvider, createAccount } from './account/account.ts';
import type { Account } from './account/account.ts';
import { createDevices } from './account/devices.ts';
import type { Devices } from './account/devices.ts';
import type { Backend } from './client/backend.ts';
import type { CloudStore } from './client/cloud-store.ts';
import type { CloudPorts } from './client/ports.ts';
import { createEncryption } from './encryption/encryption.ts';
import type { Encryption } from './encryption/encryption.ts';
import type { EncryptionPorts } from './encryption/ports.ts';
import { openSync } from './sync/sync.ts';
import type { Sync } from './sync/sync.ts';

export type BackupPorts = CloudPorts & EncryptionPorts;

export interface Backup {
  readonly account: Account;
  /** The rider's server, for what is no backup. */
  readonly backend: () => Promise<Backend>;
  readonly devices: Devices;
  readonly encryption: Encryption;
  readonly sync: Sync;
}

export async function openBackup(context: Context, ports: BackupPorts, media: Media): Promise<Backup> {
  const backend = backendProvider(context, ports);
  const layer = createEncryption(context, ports, { backend, sync: () => sync });
  const openStore = async (): Promise<CloudStore> => ports.cloudStore ?? layer.openStore();
  const sync: Sync = await openSync(context, { network: ports.network, media, openStore });
  return {
    account: createAccount(context, ports, sync, backend, layer.leaving),
    backend,
    devices: createDevices(backend),
    encryption: layer.encryption,
    sync,
  };
}
