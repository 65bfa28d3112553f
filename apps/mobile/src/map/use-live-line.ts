import type { Track } from '@bike/core/track/track';
import { useMemo, useState } from 'react';
import { LiveLine } from './live-line';
import type { MapLine } from './model';
import { useLineStyle } from './use-line-style';

/** The lines that draw a track as it is being recorded, in the rider's style. */
export function useLiveLine(track: Track | null): MapLine[] {
  const [line] = useState(() => new LiveLine());
  const style = useLineStyle();
  return useMemo(
    () => (track ? line.partsOf(track).map((paths, i) => ({ id: `live-${i}`, paths, ...style })) : []),
    [line, track, style],
  );
}
