import type { DistanceRange } from '@bike/core/track/track';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from './DragSurface';
import { usePlot, xAt } from './plot';

const SHORTEST_PT = 24;
/** A finger that comes back further than this is scrubbing to and fro. */
const WOBBLE_PT = 16;

interface SweepProps {
  readonly onMove: (distanceM: number) => void;
  readonly onSweep: (range: DistanceRange) => void;
  readonly children: ReactNode;
}

/** A `DragSurface` that also shades what a drag in one direction passes, and reports it on release. */
export function Sweep({ onMove, onSweep, children }: SweepProps): ReactElement {
  const plot = usePlot();
  const drag = useRef<{ startM: number; farthestPt: number; range: DistanceRange | null } | null>(null);
  const [shaded, setShaded] = useState<DistanceRange | null>(null);

  function move(distanceM: number): void {
    onMove(distanceM);
    if (!drag.current) return;
    const { startM, farthestPt } = drag.current;
    const lengthPt = Math.abs(xAt(plot, distanceM) - xAt(plot, startM));
    const swept = { fromM: Math.min(startM, distanceM), toM: Math.max(startM, distanceM) };
    const range = lengthPt >= SHORTEST_PT ? swept : null;
    drag.current =
      lengthPt < farthestPt - WOBBLE_PT
        ? null
        : { startM, range, farthestPt: Math.max(farthestPt, lengthPt) };
    setShaded(drag.current?.range ?? null);
  }

  function release(isCancelled: boolean): void {
    if (drag.current?.range && !isCancelled) onSweep(drag.current.range);
    drag.current = null;
    setShaded(null);
  }

  return (
    <DragSurface
      onTouch={(startM) => (drag.current = { startM, farthestPt: 0, range: null })}
      onMove={move}
      onRelease={release}
    >
      {shaded && (
        <View
          style={[
            styles.shade,
            {
              left: xAt(plot, shaded.fromM),
              right: plot.width - xAt(plot, shaded.toM),
              backgroundColor: plot.color,
            },
          ]}
        />
      )}
      {children}
    </DragSurface>
  );
}

const styles = StyleSheet.create({ shade: { position: 'absolute', top: 0, bottom: 0, opacity: 0.18 } });
