import { haversineM } from '../geo/distance.ts';
import { extentOf } from '../math/extent.ts';
import type { Extent } from '../math/extent.ts';
import type { Figures, Pause, Ride } from '../track/ride.ts';
import { finish, inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { ClimbMeter } from './climb.ts';
import { TopSpeedMeter } from './top-speed.ts';

export const MIN_TRIP_DISTANCE_M = 50;

export function isTooShortToSave(pointCount: number, distanceM: number): boolean {
  return pointCount < 2 || distanceM < MIN_TRIP_DISTANCE_M;
}

export function computeFigures(ride: Ride): Figures {
  return finish(figureSteps(ride));
}

export function* figureSteps(ride: Ride): Steps<Figures> {
  const { distanceM, maxSpeedMps } = yield* measurePath(ride);
  const times = extentOf(ride.track.timeMs);
  yield;
  const totalMs = times ? times.max - times.min : 0;
  const movingMs = times ? Math.max(totalMs - pausedMsWithin(ride.pauses, times), 0) : 0;
  const movingS = Math.round(movingMs / 1000);
  return {
    distanceM,
    totalS: Math.round(totalMs / 1000),
    movingS,
    avgSpeedMps: movingS > 0 ? distanceM / movingS : 0,
    maxSpeedMps,
    ...(yield* measureElevation(ride.track)),
  };
}

function pausedMsWithin(pauses: readonly Pause[], times: Extent): number {
  return pauses.reduce(
    (sum, { startMs, endMs }) => sum + Math.max(Math.min(endMs, times.max) - Math.max(startMs, times.min), 0),
    0,
  );
}

/** One pass for both figures, since the haversine is most of the cost of either. */
function* measurePath({ track, pauses }: Ride): Steps<Pick<Figures, 'distanceM' | 'maxSpeedMps'>> {
  const { lat, lon, timeMs, speedMps } = track;
  const topSpeed = new TopSpeedMeter();
  let distanceM = 0;
  let nextPause = 0;
  let pause: Pause | undefined = pauses[0];
  for (const { start, end } of segmentsOf(track)) {
    let lastTimeMs = timeMs ? timeMs[start] : NaN;
    let lastTimedAtM = distanceM;
    yield* inSteps({ start: start + 1, end }, (from, to) => {
      for (let i = from; i < to; i++) {
        distanceM += haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i]);
        const nowMs = timeMs ? timeMs[i] : NaN;
        if (nowMs !== nowMs || nowMs === lastTimeMs) continue;
        while (pause && pause.endMs < nowMs) pause = pauses[++nextPause];
        const isPaused = pause && pause.startMs < nowMs;
        if (nowMs > lastTimeMs && !isPaused) {
          // A reported 0 may mean "unknown".
          const reportedMps = speedMps ? speedMps[i] : 0;
          topSpeed.add(
            reportedMps > 0 ? reportedMps : ((distanceM - lastTimedAtM) * 1000) / (nowMs - lastTimeMs),
          );
        }
        lastTimeMs = nowMs;
        lastTimedAtM = distanceM;
      }
    });
  }
  return { distanceM, maxSpeedMps: topSpeed.topSpeedMps };
}

function* measureElevation(
  track: Track,
): Steps<Pick<Figures, 'elevGainM' | 'elevLossM' | 'minElevM' | 'maxElevM'>> {
  const { elevM } = track;
  const extent = extentOf(elevM);
  if (!elevM || !extent) return { elevGainM: null, elevLossM: null, minElevM: null, maxElevM: null };
  yield;
  const climb = new ClimbMeter();
  for (const segment of segmentsOf(track)) {
    yield* inSteps(segment, (from, to) => {
      for (let i = from; i < to; i++) climb.add(elevM[i]);
    });
    climb.endSegment();
  }
  return { elevGainM: climb.gainM, elevLossM: climb.lossM, minElevM: extent.min, maxElevM: extent.max };
}
