import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';
import { backendProvider, createAccount } from './account/account.ts';
import type { Account } from './account/account.ts';
import type { CloudStore } from './client/cloud-store.ts';
import type { CloudPorts } from './client/ports.ts';
import { openSync } from './sync/sync.ts';
import type { Sync } from './sync/sync.ts';

export interface Backup {
  readonly account: Account;
  readonly sync: Sync;
}

export async function openBackup(context: Context, ports: CloudPorts, media: Media): Promise<Backup> {
  const backend = backendProvider(context, ports);
  const openStore = async (): Promise<CloudStore> => ports.cloudStore ?? (await backend()).store;
  const sync = await openSync(context, { network: ports.network, media, openStore });
  return { account: createAccount(context, ports, sync, backend), sync };
}
