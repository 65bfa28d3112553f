import { traceSteps } from '@bike/core/heatmap/trace';
import { encodeTrack } from '@bike/core/track/codec';
import { finish, finishPaced } from '@bike/core/track/steps';
import { eq } from 'drizzle-orm';
import type { Reader } from '../../db/database.ts';
import { tallyBefore, tallyOf } from '../../overview/counting.ts';
import { changeHeat, edgeListSteps } from '../../overview/heat.ts';
import { rideTraces } from '../../overview/schema.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

export const trace = derivation({
  name: 'trace',
  version: 1,
  needs: { survey },
  compute: async ({ kind, pace }, inputs) =>
    kind === 'ride' ? await finishPaced(traceSteps(inputs.survey), pace) : null,
});

/** A ride is counted out by the edges of its stored trace, so a new grid also needs both tables emptied by a migration. */
export const heat = derivation({
  name: 'heat',
  version: 1,
  needs: { trace },
  async compute({ hasPlaces, pace }, inputs) {
    if (!inputs.trace || !hasPlaces) return null;
    const [data] = encodeTrack(inputs.trace);
    return { data, edges: await finishPaced(edgeListSteps(data), pace) };
  },
  async store(tx, value, { trip }) {
    if (!value) return;
    const { data, edges } = value;
    const before = await storedTrace(tx, trip.id);
    if (before?.length === data.length && before.every((byte, i) => byte === data[i])) return;
    await tx
      .insert(rideTraces)
      .values({ tripId: trip.id, trace: data })
      .onConflictDoUpdate({ target: rideTraces.tripId, set: { trace: data } });
    if (tallyOf(trip) !== 'road') return;
    if (before) await changeHeat(tx, trip.localDate, finish(edgeListSteps(before)), -1);
    await changeHeat(tx, trip.localDate, edges, 1);
  },
  async onChange(tx, event) {
    const isIn = tallyOf(event.trip) === 'road';
    if (isIn === (tallyBefore(event) === 'road')) return;
    const data = await storedTrace(tx, event.trip.id);
    if (data) await changeHeat(tx, event.trip.localDate, finish(edgeListSteps(data)), isIn ? 1 : -1);
  },
});

async function storedTrace(db: Reader, tripId: string): Promise<Uint8Array | undefined> {
  return (await db.select().from(rideTraces).where(eq(rideTraces.tripId, tripId)).get())?.trace;
}
