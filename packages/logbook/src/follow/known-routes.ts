import { isSameRoute, landmarkOf, leewayOfM, outlineOf } from '@bike/core/follow/same-route';
import type { Outline } from '@bike/core/follow/same-route';
import { splitSteps } from '@bike/core/follow/splits';
import { offsetByM, wrapLon } from '@bike/core/geo/distance';
import { finish } from '@bike/core/track/steps';
import { and, between, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';
import type { TripObserver } from '../trips/trip.ts';
import { knownRoutes, tripRoutes } from './schema.ts';
import { encodeSplits } from './splits.ts';

/** Only the likeliest routes are compared, so a save stays quick however many start from one door. */
const MOST_CANDIDATES = 8;
/** A transaction cannot let the screen draw, so a longer ride is timed when it is first ranked. */
const MOST_POINTS_TIMED_ON_SAVE = 20_000;

/** Files each trip under its route as it is saved, so that finding a route's rides is one lookup. */
export const fileUnderRoute: TripObserver = async (tx, event) => {
  const tripId = event.trip.id;
  if (event.type === 'added') {
    const { track, movingS } = event.survey;
    const route = await routeFor(tx, outlineOf(track));
    const isQuick = track.length <= MOST_POINTS_TIMED_ON_SAVE;
    const splits = isQuick ? encodeSplits(finish(splitSteps(route.outline, track, movingS))) : null;
    await tx.insert(tripRoutes).values({ tripId, routeId: route.id, splits });
  } else if (event.type === 'erased') {
    await forget(tx, tripId);
  }
};

async function routeFor(tx: Transaction, outline: Outline): Promise<{ id: number; outline: Outline }> {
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
  const likeliest = tx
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
  const candidates = await tx
    .select({ id: knownRoutes.id, outline: knownRoutes.outline })
    .from(knownRoutes)
    .where(inArray(knownRoutes.id, likeliest))
    .orderBy(unlikeness);
  const known = candidates.find((candidate) => isSameRoute(candidate.outline, outline));
  if (known) return known;

  const [added] = await tx
    .insert(knownRoutes)
    .values({ lengthM, landmarkLat: landmark.lat, landmarkLon: landmark.lon, outline })
    .returning({ id: knownRoutes.id });
  return { id: added.id, outline };
}

/** A route goes with its last trip, so that erasing a ride leaves no trace of where it went. */
async function forget(tx: Transaction, tripId: string): Promise<void> {
  for (const { routeId } of await tx.delete(tripRoutes).where(eq(tripRoutes.tripId, tripId)).returning()) {
    const others = tx.select().from(tripRoutes).where(eq(tripRoutes.routeId, routeId));
    await tx.delete(knownRoutes).where(and(eq(knownRoutes.id, routeId), notExists(others)));
  }
}
