import { PbfReader, PbfWriter } from 'pbf';
import { STEPS_PER_DEGREE } from '../track/codec.ts';
import { PAUSE_KINDS } from '../track/ride.ts';
import type { Pause } from '../track/ride.ts';
import { readRows, writeRows } from '../track/rows-codec.ts';
import type { RowLayout } from '../track/rows-codec.ts';
import type { Steps } from '../track/steps.ts';

/** As fine as a stored track, so pauses that were found in one come back exactly. */
const FIELDS: RowLayout<Pause>['fields'] = [
  [({ lat }) => lat, STEPS_PER_DEGREE],
  [({ lon }) => lon, STEPS_PER_DEGREE],
  [({ startMs }) => startMs, 1],
  [({ startMs, endMs }) => endMs - startMs, 1],
  [({ kind }) => PAUSE_KINDS.indexOf(kind), 1],
];

export const PAUSE_LAYOUT: RowLayout<Pause> = {
  fields: FIELDS,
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
