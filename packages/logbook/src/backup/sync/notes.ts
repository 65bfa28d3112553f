import { DAY_MS } from '@bike/core/time/durations';
import { eq } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import { failedWith } from '../client/cloud-store.ts';
import { findAccount } from './links.ts';
import type { Link } from './links.ts';
import { cloudAccounts } from './schema.ts';
import type { Hold } from './schema.ts';
import type { SyncSession } from './session.ts';
import { changeSettingsObject, fetchSettingsObject } from './settings-object.ts';
import type { Entries } from './settings-object.ts';

// What devices tell each other, as entries of the settings object.

const REMOVAL_PREFIX = 'removed/';
const HOLD_PREFIX = 'hold/';
/** A device that is lost must not keep the room for ever. */
const HOLD_MS = 30 * DAY_MS;
const MOST_LISTED_IDS = 1000;

/** False where the cloud has no room for the note, or the object cannot be read. Neither stops the work. */
async function write(session: SyncSession, change: (entries: Entries) => void): Promise<boolean> {
  try {
    await changeSettingsObject(session, change);
    return true;
  } catch (error) {
    if (error instanceof UnreadableObject || failedWith(error, 'quota_full', 'too_large')) return false;
    throw error;
  }
}

/** Null where the object cannot be read. */
async function read(session: SyncSession): Promise<Entries | null> {
  try {
    return (await fetchSettingsObject(session)).entries;
  } catch (error) {
    if (error instanceof UnreadableObject) return null;
    throw error;
  }
}

/** Tells a trip that the rider took out of the cloud from one that the server has lost. */
export function noteRemoval(session: SyncSession, { tripId, deletesAndRestores }: Link): Promise<boolean> {
  const key = REMOVAL_PREFIX + tripId;
  return write(session, (entries) => {
    if (Number(entries.get(key)?.value ?? -1) < deletesAndRestores)
      entries.set(key, { key, value: deletesAndRestores, updatedAtMs: session.context.clock.nowMs() });
  });
}

/** The count of deletes and restores at which a trip was last removed, or -1. Null where that cannot be known. */
export async function lastRemoval(session: SyncSession, tripId: string): Promise<number | null> {
  const entries = await read(session);
  return entries && Number(entries.get(REMOVAL_PREFIX + tripId)?.value ?? -1);
}

export function withHold(entries: Entries, holdId: string, value: Hold | null, clock: Clock): void {
  const key = HOLD_PREFIX + holdId;
  if (value === null) entries.delete(key);
  else if (!isSameHold(entries.get(key)?.value, value))
    entries.set(key, { key, value, updatedAtMs: clock.nowMs() });
}

const isSameHold = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Asks other devices to leave these media in the cloud, in place of any asked for before. Gives whether that is news. */
export async function hold(session: SyncSession, wanted: Hold): Promise<boolean> {
  const { context, userId } = session;
  const value = wanted.length === 0 ? null : wanted.length > MOST_LISTED_IDS ? 'all' : wanted;
  const account = await findAccount(context.db.read, userId);
  if (!account || isSameHold(account.hold, value)) return false;
  const remember = (change: Partial<typeof account>): Promise<unknown> =>
    context.db.write((tx) => tx.update(cloudAccounts).set(change).where(eq(cloudAccounts.userId, userId)));
  const holdId = account.holdId ?? context.newId();
  if (!account.holdId) await remember({ holdId });
  const isWritten = await write(session, (entries) => withHold(entries, holdId, value, context.clock));
  if (isWritten) await remember({ hold: value });
  return isWritten;
}

/** Whether another device has yet to fetch an item. */
export async function heldElsewhere(session: SyncSession): Promise<(mediaId: string) => boolean> {
  const { context, userId } = session;
  const ownKey = HOLD_PREFIX + String((await findAccount(context.db.read, userId))?.holdId);
  const entries = await read(session);
  if (!entries) return () => true;
  const holds = [...entries.values()]
    .filter(({ key }) => key.startsWith(HOLD_PREFIX) && key !== ownKey)
    .filter(({ updatedAtMs }) => context.clock.nowMs() - updatedAtMs < HOLD_MS);
  return (mediaId) => holds.some(({ value }) => !Array.isArray(value) || value.includes(mediaId));
}
