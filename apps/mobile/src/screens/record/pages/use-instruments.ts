import { RideMeter } from '@bike/core/dashboard/ride-meter';
import { MINUTE_MS } from '@bike/core/time/durations';
import { localDateOf } from '@bike/core/time/local-time';
import { sunsetMs } from '@bike/logbook/dashboard/sunset';
import { raceLeadS } from '@bike/logbook/follow/race-lead';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { openThresholds } from '@bike/logbook/training/thresholds';
import { useMemo } from 'react';
import { useLogbookQuery } from '../../../state/use-logbook-query';
import { useFollowing } from '../../follow/use-following';
import { useToGo } from '../../guidance/use-to-go';
import { useRidingTime } from '../../routes/use-riding-time';
import { useSensors } from '../../sensors/use-sensors';
import { useBattery } from '../use-battery';
import type { Instruments } from './field-looks';

export function useInstruments(ride: LiveRide | null, nowMs: number): Instruments {
  const [progress, following] = [useToGo(), useFollowing()];
  const { seconds } = useRidingTime(progress?.remainingM ?? null, progress?.climbRemainingM ?? null);
  return {
    ...{ ride, nowMs, progress },
    metered: useMetered(ride),
    readings: useSensors(),
    maxHeartRateBpm: useMaxHeartRate(),
    arrivalMs: seconds ? nowMs + 1000 * seconds : null,
    aheadS: raceLeadS(following),
    sunsetMs: useSunset(ride, nowMs),
    batteryLevel: useBattery()?.level ?? null,
  };
}

function useMetered(ride: LiveRide | null): Instruments['metered'] {
  // The first point changes with the ride, when its opening is dated anew, and once a relaunch has read the track.
  const originMs = ride?.isTrackLoading ? undefined : ride?.track.timeMs?.[0];
  const meter = useMemo(() => (originMs === undefined ? null : new RideMeter()), [originMs]);
  return ride && (meter?.read(ride.track, ride.lapEnds.at(-1)?.atMs) ?? null);
}

function useMaxHeartRate(): number | null {
  const { data } = useLogbookQuery({
    key: ['max-heart-rate'],
    topics: ['settings'],
    read: async ({ settings, clock }) =>
      openThresholds(settings).on(localDateOf(clock.nowMs(), clock.timeZone())).maxHeartRateBpm,
  });
  return data ?? null;
}

/** Worked out once a minute, and for a place to a few kilometres, over which it moves by seconds. */
function useSunset(ride: LiveRide | null, nowMs: number): number | null {
  const coarse = (degrees = NaN): number => Math.round(degrees * 20) / 20;
  const [lat, lon] = [coarse(ride?.lastFix?.lat), coarse(ride?.lastFix?.lon)];
  const minute = Math.floor(nowMs / MINUTE_MS);
  return useMemo(
    () => (Number.isNaN(lat) ? null : sunsetMs({ lat, lon }, minute * MINUTE_MS)),
    [lat, lon, minute],
  );
}
