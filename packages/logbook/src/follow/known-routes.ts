import { isSameRoute, landmarkOf, leewayOfM } from '@bike/core/follow/same-route';
import type { Outline } from '@bike/core/follow/same-route';
import type { Splits } from '@bike/core/follow/splits';
import { offsetByM, wrapLon } from '@bike/core/geo/distance';
import { and, between, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../db/database.ts';
import { knownRoutes, tripRoutes } from './schema.ts';

/** Only the likeliest routes are compared, so a save stays quick however many start from one door. */
const MOST_CANDIDATES = 8;

export interface KnownRoute {
  readonly id: number;
  readonly outline: Outline;
}

/** The route that a trip with this outline belongs to. One that is filed already stays where it still fits. */
export async function findRoute(
  db: Reader,
  tripId: string,
  outline: Outline,
): Promise<KnownRoute | undefined> {
  const present = await routeOfTrip(db, tripId);
  if (present && isSameRoute(present.outline, outline)) return present;
  return (await likeliestRoutes(db, outline)).find((route) => isSameRoute(route.outline, outline));
}

/** `found` is from before the transaction, so other trips may have added or ended routes since. */
export async function fileUnderRoute(
  tx: Transaction,
  tripId: string,
  outline: Outline,
  found: KnownRoute | undefined,
): Promise<void> {
  const still = found && (await tx.select().from(knownRoutes).where(eq(knownRoutes.id, found.id)).get());
  const known = still && isEqual(still.outline, found.outline) ? found : await findRoute(tx, tripId, outline);
  const present = await routeOfTrip(tx, tripId);
  if (present && present.id === known?.id) return;
  if (present) await forget(tx, tripId);
  await tx.insert(tripRoutes).values({ tripId, routeId: known?.id ?? (await addRoute(tx, outline)) });
}

/** Splits that were taken along another outline than that of the trip's route are left for the ranking to take. */
export async function storeSplits(
  tx: Transaction,
  tripId: string,
  along: Outline,
  timesS: Splits,
): Promise<void> {
  const route = await routeOfTrip(tx, tripId);
  const splits = route && isEqual(route.outline, along) ? new Uint8Array(timesS.buffer) : null;
  await tx.update(tripRoutes).set({ splits }).where(eq(tripRoutes.tripId, tripId));
}

function isEqual(a: Outline, b: Outline): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function routeOfTrip(db: Reader, tripId: string): Promise<KnownRoute | undefined> {
  return db
    .select({ id: knownRoutes.id, outline: knownRoutes.outline })
    .from(tripRoutes)
    .innerJoin(knownRoutes, eq(knownRoutes.id, tripRoutes.routeId))
    .where(eq(tripRoutes.tripId, tripId))
    .get();
}

function likeliestRoutes(db: Reader, outline: Outline): Promise<KnownRoute[]> {
  const { lengthM } = outline;
  const leewayM = leewayOfM(outline);
  const landmark = landmarkOf(outline);
  const corner = offsetByM(landmark, leewayM, leewayM);
  const latLeeway = corner.lat - landmark.lat;
  const northward = sql`abs(${knownRoutes.landmarkLat} - ${landmark.lat}) / ${latLeeway}`;
  const lonApart = sql`abs(${knownRoutes.landmarkLon} - ${landmark.lon})`;
  const eastward = sql`min(${lonApart}, 360 - ${lonApart}) / ${Math.abs(wrapLon(corner.lon - landmark.lon))}`;
  const unlikeness = sql`${northward} + ${eastward} + abs(${knownRoutes.lengthM} - ${lengthM}) / ${leewayM}`;
  // Ranked from the index alone, so that only the winners' outlines are read.
  const likeliest = db
    .select({ id: knownRoutes.id })
    .from(knownRoutes)
    .where(
      and(
        between(knownRoutes.lengthM, lengthM - leewayM, lengthM + leewayM),
        between(knownRoutes.landmarkLat, landmark.lat - latLeeway, corner.lat),
        sql`${eastward} <= 1`,
      ),
    )
    .orderBy(unlikeness)
    .limit(MOST_CANDIDATES);
  return db
    .select({ id: knownRoutes.id, outline: knownRoutes.outline })
    .from(knownRoutes)
    .where(inArray(knownRoutes.id, likeliest))
    .orderBy(unlikeness);
}

async function addRoute(tx: Transaction, outline: Outline): Promise<number> {
  const landmark = landmarkOf(outline);
  const [added] = await tx
    .insert(knownRoutes)
    .values({ lengthM: outline.lengthM, landmarkLat: landmark.lat, landmarkLon: landmark.lon, outline })
    .returning({ id: knownRoutes.id });
  return added.id;
}

/** A route goes with its last trip, so that erasing a ride leaves no trace of where it went. */
export async function forget(tx: Transaction, tripId: string): Promise<void> {
  for (const { routeId } of await tx.delete(tripRoutes).where(eq(tripRoutes.tripId, tripId)).returning()) {
    const others = tx.select().from(tripRoutes).where(eq(tripRoutes.routeId, routeId));
    await tx.delete(knownRoutes).where(and(eq(knownRoutes.id, routeId), notExists(others)));
  }
}
