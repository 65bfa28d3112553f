import { withoutPlaceholders } from '../../estimate/placeholders.ts';
import { credibleSpeedsOf } from '../../estimate/credible-speeds.ts';
import { joinTracks, sliceTrack } from '../../track/edit.ts';
import { lapsWithin } from '../../track/marks.ts';
import type { Steps } from '../../track/steps.ts';
import { isPlannedRoute } from '../pace-of-track.ts';
import type { Part, RawFile, RouteFile } from '../route-file.ts';
import { mendClock } from './clock.ts';

/** A file as it was meant: its cycling alone, on a sound clock, without the values that stand for "unknown". */
export function* interpretSteps(raw: RawFile, damage: RouteFile['damage']): Steps<RouteFile> {
  const { format, origin, description, waypoints } = raw;
  const { track: cycled, parts } = cyclingOf(raw);
  yield;
  const isRoute = isPlannedRoute({ origin, track: cycled });
  const { timeMs, mend } = isRoute
    ? { timeMs: cycled.timeMs, mend: Number }
    : yield* mendClock(cycled, raw.statedTimeMs);
  const elevM = cycled.elevM && (yield* withoutPlaceholders(cycled.elevM));
  const timed = {
    ...cycled,
    timeMs,
    elevM: elevM === cycled.elevM || elevM?.some(Number.isFinite) ? elevM : null,
  };
  const track = { ...timed, speedMps: credibleSpeedsOf(timed) };
  const laps = raw.laps.map(({ startMs, endMs }) => ({ startMs: mend(startMs), endMs: mend(endMs) }));
  const isWhole = track.length === raw.track.length;
  return {
    ...{ format, origin, description, waypoints, track, parts, damage },
    ...sportOf(parts),
    name: isWhole ? raw.name : (parts[0].name ?? raw.name),
    laps: lapsWithin(laps, track),
    hasLaps: laps.length > 0,
    leftOut: { ...raw.leftOut, otherSportPoints: raw.track.length - track.length },
  };
}

export function sportOf(parts: readonly Part[]): Pick<Part, 'sport' | 'isIndoor'> {
  return {
    sport: parts.find(({ sport }) => sport !== null)?.sport ?? null,
    isIndoor: parts.length > 0 && parts.every(({ isIndoor }) => isIndoor),
  };
}

function cyclingOf({ track, parts: all }: RawFile): Pick<RouteFile, 'track' | 'parts'> {
  const spans = all
    .map((part, i) => ({ part, start: i === 0 ? 0 : part.start, end: all[i + 1]?.start ?? track.length }))
    .filter(({ start, end }) => end > start);
  const hasCycling = spans.some(({ part }) => part.sport === 'cycling');
  const kept = spans.filter(({ part: { sport } }) => !hasCycling || sport === 'cycling' || sport === null);
  let length = 0;
  const parts = kept.map(({ part, start, end }) => ({
    ...part,
    start: (length += end - start) - (end - start),
  }));
  return {
    parts,
    track: kept.length === spans.length ? track : joinTracks(kept.map((span) => sliceTrack(track, span))),
  };
}
