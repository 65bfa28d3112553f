import { elapsedS, signalOf } from '@bike/logbook/recording/live-ride';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { useFormat } from '../../ui/use-format';

/** The live figures. Speed and elevation are a dash without GPS, never a stale number. */
export function Dashboard({ ride, nowMs }: { ride: LiveRide | null; nowMs: number }): ReactElement {
  const format = useFormat();
  const hasSignal = ride !== null && signalOf(ride, nowMs) === 'good';
  const elevM = hasSignal ? (ride.lastFix?.elevM ?? null) : null;
  const speedMps = ride === null ? 0 : hasSignal && ride.state !== 'paused' ? ride.speedMps : null;
  return (
    <>
      <Figure
        label="Speed"
        size="hero"
        align="center"
        value={speedMps === null ? null : format.speed(speedMps)}
      />
      <FigureGrid>
        <Figure label="Distance" align="center" value={format.distance(ride?.distanceM ?? 0, 2)} />
        <Figure label="Moving time" align="center" value={format.clock(ride?.movingS ?? 0)} />
        <Figure label="Elevation" align="center" value={elevM === null ? null : format.elevation(elevM)} />
        <Figure label="Elapsed time" align="center" value={format.clock(ride ? elapsedS(ride, nowMs) : 0)} />
      </FigureGrid>
    </>
  );
}
