import { inArray, ne } from 'drizzle-orm';
import { inBatches } from '../../db/batches.ts';
import type { Transaction } from '../../db/database.ts';
import { RiderError } from '../../errors.ts';
import { AREA_KEY_PREFIX, isShelved, valuesOf } from '../../settings/entries.ts';
import type { SettingEntry } from '../../settings/entries.ts';
import type { Settings, SettingsObserver } from '../../settings/settings.ts';
import type { AccountStore } from './account-store.ts';
import { entryOwners } from './schema.ts';

/** Gives the account those hidden areas and shelved items, live or removed, that have no owner yet. Gives the keys of other accounts'. */
export async function claimEntries(
  tx: Transaction,
  userId: string,
  entries: readonly SettingEntry[],
): Promise<Set<string>> {
  const owned = entries.filter((entry) => entry.key.startsWith(AREA_KEY_PREFIX) || isShelved(entry));
  for (const batch of inBatches(owned))
    await tx
      .insert(entryOwners)
      .values(batch.map(({ key }) => ({ key, userId })))
      .onConflictDoNothing();
  const foreign = await tx.select().from(entryOwners).where(ne(entryOwners.userId, userId));
  return new Set(foreign.map(({ key }) => key));
}

async function takeOver(tx: Transaction, userId: string, entries: readonly SettingEntry[]): Promise<void> {
  for (const keys of inBatches(entries.map(({ key }) => key)))
    await tx.update(entryOwners).set({ userId }).where(inArray(entryOwners.key, keys));
}

/** Brings back those of the account's shelved items that another account has removed on this device. */
export async function reclaimRemoved(
  tx: Transaction,
  settings: Settings,
  userId: string,
  foreignInCloud: readonly SettingEntry[],
): Promise<void> {
  const removed = new Set(settings.entries().flatMap(({ key, value }) => (value === null ? [key] : [])));
  const missed = foreignInCloud.filter(
    (entry) => isShelved(entry) && entry.value !== null && removed.has(entry.key),
  );
  await settings.write(
    missed.map(({ key, value }) => [key, value]),
    tx,
  );
  await takeOver(tx, userId, missed);
}

/**
 * A shelved item belongs to the account that last changed it, since two riders' goals or bikes can share a key.
 * Another account's areas go on hiding its trips on this device, and this one cannot uncover them.
 */
export function ownerObserver(settings: Settings, accounts: AccountStore): SettingsObserver {
  return async (tx, entries, isMerged) => {
    const rider = accounts.current();
    if (!rider) return;
    if (!isMerged) await takeOver(tx, rider.userId, entries.filter(isShelved));
    const foreign = await claimEntries(tx, rider.userId, entries);
    const before = settings.current();
    const touched = entries.filter(({ key }) => foreign.has(key));
    const after = valuesOf(before, touched).hiddenAreas;
    const uncovers = before.hiddenAreas.some(
      ({ id, radiusM }) =>
        touched.some(({ key }) => key === AREA_KEY_PREFIX + id) &&
        !after.some((area) => area.id === id && area.radiusM >= radiusM),
    );
    if (uncovers && !isMerged) throw new RiderError({ code: 'area-of-other-account' });
  };
}
