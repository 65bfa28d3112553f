import { metresBetween } from '../geo/positions.ts';
import { spikeSteps } from '../estimate/spikes.ts';
import { TrackBuilder } from '../track/builder.ts';
import { pickPoints } from '../track/edit.ts';
import { indicesAboveSteps, mostSignificantSteps } from '../track/simplify.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';

const TOLERANCE_M = 10;
const MOST_POINTS = 2000;
/** A stop at a red light does not break the line. */
const BRIDGED_GAP_M = 100;

/** The positions of a ride, with just the detail that a heatmap shows. */
export function* traceSteps(survey: Survey): Steps<Track> {
  const significance = survey.significanceM.slice();
  for (const { start, end } of yield* spikeSteps(survey.track)) significance.fill(0, start, end);
  const detailed = yield* indicesAboveSteps(significance, TOLERANCE_M);
  const kept =
    detailed.length > MOST_POINTS ? yield* mostSignificantSteps(significance, MOST_POINTS) : detailed;
  const picked = pickPoints(survey.track, kept.length > 0 ? kept : [0]);

  const { lat, lon } = picked;
  const trace = new TrackBuilder(picked.length);
  for (const { start, end } of segmentsOf(picked)) {
    if (start > 0 && metresBetween(picked, start - 1, start) > BRIDGED_GAP_M) {
      trace.startSegment();
    }
    for (let i = start; i < end; i++) trace.addPosition(lat[i], lon[i]);
  }
  return trace.build();
}
