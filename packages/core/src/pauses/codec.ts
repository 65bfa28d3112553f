import { PbfReader, PbfWriter } from 'pbf';
import { STEPS_PER_DEGREE } from '../track/codec.ts';
import { PAUSE_KINDS } from '../track/ride.ts';
import type { Pause } from '../track/ride.ts';
import { readRows, writeRows } from '../track/rows-codec.ts';
import type { RowLayout } from '../track/rows-codec.ts';
import type { Steps } from '../track/steps.ts';

/** As fine as a stored track, so pauses that were found in one come back exactly. */
export const PAUSE_LAYOUT: RowLayout<Pause> = {
  fields: [
    [({ lat }: Pause): number => lat, STEPS_PER_DEGREE],
    [({ lon }: Pause): number => lon, STEPS_PER_DEGREE],
    [({ startMs }: Pause): number => startMs, 1],
    [({ startMs, endMs }: Pause): number => endMs - startMs, 1],
    [({ kind }: Pause): number => PAUSE_KINDS.indexOf(kind), 1],
  ],
  rowOf: ([lat, lon, startMs, lengthMs, kind]) => ({
    lat,
    lon,
    startMs,
    endMs: startMs + lengthMs,
    kind: PAUSE_KINDS[kind],
  }),
};

export function* encodePauseSteps(pauses: readonly Pause[]): Steps<Uint8Array> {
  const writer = new PbfWriter();
  yield* writeRows(writer, pauses, PAUSE_LAYOUT);
  return writer.finish().slice();
}

export function decodePauseSteps(bytes: Uint8Array): Steps<Pause[]> {
  return readRows(new PbfReader(bytes), PAUSE_LAYOUT);
}
