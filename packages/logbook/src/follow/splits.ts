import type { Outline } from '@bike/core/follow/same-route';
import { splitSteps } from '@bike/core/follow/splits';
import type { Splits } from '@bike/core/follow/splits';
import { finishPaced } from '@bike/core/track/steps';
import { movingSteps } from '@bike/core/track/survey';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { pacer } from '../pace.ts';
import { storeSplits } from './known-routes.ts';
import { knownRoutes } from './schema.ts';

const TRIPS_PER_TRANSACTION = 25;

export interface Filing {
  readonly ride: { readonly id: string };
  readonly routeId: number;
  readonly splits: Uint8Array | null;
}

/** Copied, since the bytes that SQLite gives need not be aligned. */
function decodeSplits(bytes: Uint8Array): Splits {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Rides that were filed without splits are timed from their tracks, once. So are those that a rebuild has yet to reach. */
export async function splitsOfRides(
  { db, trips }: Pick<Context, 'db' | 'trips'>,
  filings: readonly Filing[],
): Promise<Splits[]> {
  const pace = pacer();
  const unsaved = new Map<string, { outline: Outline; splits: Splits }>();

  async function measure({ ride: { id }, routeId }: Filing): Promise<Splits> {
    const [{ outline }] = await db.read.select().from(knownRoutes).where(eq(knownRoutes.id, routeId));
    const ride = await trips.ride(id, pace);
    const movingS = await finishPaced(movingSteps(ride), pace);
    const splits = await finishPaced(splitSteps(outline, ride.track, movingS), pace);
    if (unsaved.set(id, { outline, splits }).size >= TRIPS_PER_TRANSACTION) await save();
    return splits;
  }

  async function save(): Promise<void> {
    const saving = db.write(async (tx) => {
      for (const [tripId, { outline, splits }] of unsaved) await storeSplits(tx, tripId, outline, splits);
    });
    // Keeping them only saves time later, so a full disk must not hide the ranking.
    await saving.catch(() => undefined);
    unsaved.clear();
  }

  const all: Splits[] = [];
  for (const filing of filings) all.push(filing.splits ? decodeSplits(filing.splits) : await measure(filing));
  if (unsaved.size > 0) await save();
  return all;
}
