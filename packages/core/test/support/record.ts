import { refineSteps } from '../../src/estimate/refine.ts';
import { computeFigures } from '../../src/figures/figures.ts';
import { Stage } from '../../src/recorder/stage.ts';
import { finish } from '../../src/track/steps.ts';
import { RIDE_START_MS } from './rides.ts';

export const at = (second) => RIDE_START_MS + second * 1000;

/** A ride on true clocks, whose presses come as they are made and whose fixes all come at the end, in one batch. */
export function stageOf(fixes, marks = [], startMs = RIDE_START_MS) {
  const endMs = fixes.reduce((latest, { timeMs }) => Math.max(latest, timeMs), startMs);
  const samples = [
    { kind: 'start', arrivedAtMs: startMs },
    ...marks
      .map(({ kind, atMs, relaunchedAtMs }) =>
        kind === 'interruption'
          ? { kind: 'relaunch', arrivedAtMs: relaunchedAtMs }
          : { kind, arrivedAtMs: atMs },
      )
      .sort((a, b) => a.arrivedAtMs - b.arrivedAtMs),
    ...fixes.flatMap(({ pressureHPa: hPa, ...fix }) => [
      ...(hPa ? [{ kind: 'pressure', hPa, arrivedAtMs: endMs }] : []),
      { kind: 'fix', ...fix, arrivedAtMs: endMs },
    ]),
  ];
  return new Stage(
    null,
    samples.map((sample, seq) => ({ ...sample, seq, uptimeMs: null })),
  );
}

/** The ride that such a log gives, with its figures. */
export function record(fixes, marks = [], startMs = RIDE_START_MS) {
  const ride = finish(refineSteps(stageOf(fixes, marks, startMs).ending('now').piece));
  return { ...ride, ...computeFigures(ride), segments: ride.track.segmentStarts.length };
}
