import type { Track } from '../track/track.ts';

/** Stands in `recordedElevM` for a corrected point that had no height, since NaN there means "not corrected". */
const HAD_NONE_M = -20_000;

/** The track with other heights. Its own stay with each point, so they outlast any cut, merge and backup. */
export function withCorrectedHeights(track: Track, heightsM: Float64Array): Track {
  const ownM = withRecordedHeights(track).elevM ?? new Float64Array(track.length).fill(NaN);
  const recordedElevM = ownM.map((heightM) => (Number.isNaN(heightM) ? HAD_NONE_M : heightM));
  return { ...track, elevM: heightsM, recordedElevM };
}

export function withRecordedHeights(track: Track): Track {
  const { elevM, recordedElevM } = track;
  if (!elevM || !recordedElevM) return track;
  const ownM = recordedElevM.map((heightM, i) => {
    if (Number.isNaN(heightM)) return elevM[i];
    return heightM === HAD_NONE_M ? NaN : heightM;
  });
  return { ...track, elevM: ownM.some(Number.isFinite) ? ownM : null, recordedElevM: null };
}
