import type { IndexRange } from '@bike/core/track/track';
import { and, eq, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Reader, Transaction } from '../../db/database.ts';
import { pacer } from '../../pace.ts';
import { planRepair } from '../../repair/plans.ts';
import { isKept } from '../../trips/conditions.ts';
import { identityOf, isTimed, namesOf, overlap, without } from '../../trips/identity.ts';
import type { RideIdentity, Stretch } from '../../trips/identity.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { PreparedTrip } from '../../trips/prepare.ts';
import { trips as tripTable } from '../../trips/schema.ts';
import type { Trip } from '../../trips/trip.ts';
import type { TripWriter } from '../../trips/writer.ts';
import { findLink, isRemoval, kept, newLink, saveLink, updateLink } from './links.ts';
import type { Link } from './links.ts';
import { bequests } from './merge-versions.ts';
import { cloudLinks } from './schema.ts';
import type { SyncSession } from './session.ts';

/** A live trip of this account's, or of nobody's. */
interface Contender {
  readonly id: string;
  readonly identity: RideIdentity;
  readonly isOfFirstRelease: boolean;
  readonly intent: Link['intent'] | null;
}

/**
 * Leaves one form of each ride that was imported or repaired on two devices. The other goes to Recently deleted,
 * and what the rider had added to it, or to an original that another device replaced, goes to the one that stays.
 */
export async function settleDoubles(session: SyncSession): Promise<void> {
  const { context, userId } = session;
  const all = await contenders(context.db.read, userId);
  const hasBequest = and(eq(cloudLinks.userId, userId), eq(cloudLinks.hasBequest, true));
  for (const link of await context.db.read.select().from(cloudLinks).where(hasBequest))
    await context.db.write((tx) => handOver(session, tx, link, all));

  const staying = new Map<string, Contender[]>();
  for (const trip of all.sort(byRank)) {
    const outings = new Set(trip.identity.stretches.flatMap(namesOf));
    const rivals = new Set([...outings].flatMap((outing) => staying.get(outing) ?? []));
    const winners = [...rivals].filter((other) => areDoubles(trip, other));
    const left = winners.length > 0 ? await giveWay(session, trip, winners) : trip;
    if (left) for (const outing of outings) staying.set(outing, [...(staying.get(outing) ?? []), left]);
  }
}

async function contenders(db: Reader, userId: string): Promise<Contender[]> {
  const { id, identity, kind, startedAtMs, endedAtMs, startLat, startLon } = tripTable;
  const { intent } = cloudLinks;
  const any = alias(cloudLinks, 'any_link');
  const rows = await db
    .select({ id, identity, kind, startedAtMs, endedAtMs, startLat, startLon, intent })
    .from(tripTable)
    .leftJoin(cloudLinks, and(eq(cloudLinks.tripId, id), eq(cloudLinks.userId, userId)))
    .where(
      and(
        isKept,
        or(eq(cloudLinks.userId, userId), notExists(db.select().from(any).where(eq(any.tripId, id)))),
      ),
    );
  return rows.map((row) => ({
    id: row.id,
    intent: row.intent,
    identity: identityOf(row),
    isOfFirstRelease: !row.identity,
  }));
}

/** The same order on every device, for the trips that they share. One that must stay out of the cloud comes last. */
function byRank(a: Contender, b: Contender): number {
  const mayGoUp = (trip: Contender): number => Number(!isRemoval(trip));
  const isUp = ({ intent }: Contender): number => Number(intent === 'keep');
  return (
    mayGoUp(b) - mayGoUp(a) ||
    b.identity.chosenAtMs - a.identity.chosenAtMs ||
    isUp(b) - isUp(a) ||
    (a.id < b.id ? -1 : 1)
  );
}

/** The first release did not record whether the rider wanted a second copy. */
function areDoubles(a: Contender, b: Contender): boolean {
  return !(a.isOfFirstRelease && b.isOfFirstRelease) && overlap(a.identity, b.identity);
}

/** Gives what is left of `loser`: the riding that no winner stands for stays, as a trip of its own. */
async function giveWay(
  session: SyncSession,
  loser: Contender,
  winners: Contender[],
): Promise<Contender | null> {
  const { db, trips } = session.context;
  const before = await trips.get(loser.id);
  const stretches = without(
    loser.identity.stretches,
    winners.flatMap(({ identity }) => identity.stretches),
  );
  // Without times there is no telling which points are left, and routes count in no total.
  if (stretches.length > 0 && !isTimed(before)) return loser;
  const identity = { ...loser.identity, stretches };
  const rest = stretches.length > 0 ? await prepareRest(session, before, identity) : null;

  return db.write(async (tx) => {
    const writer = trips.within(tx, 'doubles');
    const heirs = await Promise.all(winners.map(({ id }) => writer.get(id)));
    const isUnchanged = (await writer.get(loser.id)).updatedAtMs === before.updatedAtMs;
    if (!isUnchanged || [before, ...heirs].some((trip) => trip.deletedAtMs !== null)) return null;
    for (const heir of loser.intent === 'keep' ? winners : [])
      if (heir.intent !== 'keep') await startBackup(session, tx, heir.id);
    await bequeath(writer, before, heirs, rest?.media);
    if (rest) await writer.add(rest, [before]);
    await writer.remove(loser.id, 'conflict');
    return rest && { ...loser, id: rest.trip.id, identity, isOfFirstRelease: false };
  });
}

async function startBackup({ userId, enqueue }: SyncSession, tx: Transaction, tripId: string): Promise<void> {
  const id = { userId, tripId };
  await saveLink(tx, kept((await findLink(tx, id)) ?? newLink(id)));
  await enqueue(tx, { type: 'trip', ...id });
}

async function prepareRest(
  { context: { trips }, signal }: SyncSession,
  trip: Trip,
  identity: RideIdentity,
): Promise<PreparedTrip | null> {
  const pace = pacer({ signal });
  const whole = await trips.whole(trip.id, pace);
  const { timeMs, length } = whole.ride.track;
  // The night between two outings holds no riding, though it ends on the next one's first point.
  const ridden = identity.stretches.filter(({ from, to }) =>
    timeMs?.some((atMs) => atMs >= from && atMs < to),
  );
  const ranges = rangesOutside(timeMs ?? [], ridden);
  if (ranges.some(({ start, end }) => end - start === length)) return null;
  const { results, problem } = planRepair(whole, { type: 'cut', ranges });
  return problem ? null : trips.prepare({ ...results[0].draft, identity }, pace);
}

/** A point without a time goes with the one before. */
function rangesOutside(timesMs: Iterable<number>, stretches: readonly Stretch[]): IndexRange[] {
  const ranges: { start: number; end: number }[] = [];
  let isOutside = false;
  for (const [index, atMs] of [...timesMs].entries()) {
    if (!Number.isNaN(atMs)) isOutside = !stretches.some(({ from, to }) => atMs >= from && atMs <= to);
    const last = ranges.at(-1);
    if (isOutside && last?.end === index) last.end++;
    else if (isOutside) ranges.push({ start: index, end: index + 1 });
  }
  return ranges;
}

/** The bequest waits while the heirs are only in the cloud. */
async function handOver(
  { context }: SyncSession,
  tx: Transaction,
  link: Link,
  all: readonly Contender[],
): Promise<void> {
  const writer = context.trips.within(tx, 'doubles');
  const original = await writer.find(link.tripId);
  if (!(await findLink(tx, link))?.hasBequest) return;
  if (original) {
    const heirs = (await writer.overlapping(identityOf(original))).filter(
      (heir) => heir.deletedAtMs === null && all.some(({ id }) => id === heir.id),
    );
    if (heirs.length === 0) return;
    await bequeath(writer, original, heirs);
  }
  await updateLink(tx, link, { hasBequest: false });
}

async function bequeath(
  writer: TripWriter,
  from: Trip,
  heirs: readonly Trip[],
  keptBack: readonly MediaItem[] = [],
): Promise<void> {
  const withMedia = async (trip: Trip): Promise<Trip & { media: MediaItem[] }> => ({
    ...trip,
    media: await writer.media(trip.id),
  });
  const awayMs = (heir: Trip, atMs: number): number =>
    Math.max(heir.startedAtMs - atMs, atMs - heir.endedAtMs);
  function heirOf({ id, takenAtMs }: MediaItem): number {
    if (keptBack.some((item) => item.id === id)) return -1;
    const distancesMs = heirs.map((heir) => awayMs(heir, takenAtMs));
    return distancesMs.indexOf(Math.min(...distancesMs));
  }
  const changes = bequests(await withMedia(from), await Promise.all(heirs.map(withMedia)), heirOf);
  for (const [index, change] of changes.entries()) if (change) await writer.edit(heirs[index].id, change);
}
