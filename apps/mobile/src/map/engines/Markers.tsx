import { useSyncExternalStore } from 'react';
import type { ComponentType, ReactElement } from 'react';
import type { MapMarker, MovingMarker } from '../model';

export interface PinProps {
  readonly marker: MapMarker;
  /** Higher lies on top. */
  readonly order: number;
}

interface MarkersProps {
  readonly Pin: ComponentType<PinProps>;
  readonly markers: readonly MapMarker[];
  readonly moving?: MovingMarker;
}

/** Draws markers with an engine's own pin. */
export function Markers({ Pin, markers, moving }: MarkersProps): ReactElement {
  return (
    <>
      {markers.map((marker, order) => (
        <Pin key={marker.id} marker={marker} order={order} />
      ))}
      {moving && <MovingPin Pin={Pin} moving={moving} order={markers.length} />}
    </>
  );
}

function MovingPin({
  Pin,
  moving,
  order,
}: {
  Pin: ComponentType<PinProps>;
  moving: MovingMarker;
  order: number;
}): ReactElement | null {
  const position = useSyncExternalStore(moving.subscribe, moving.getPosition);
  return position && <Pin marker={{ id: 'moving', position, content: moving.content }} order={order} />;
}
