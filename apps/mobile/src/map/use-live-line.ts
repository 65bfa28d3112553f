import type { Track } from '@bike/core/track/track';
import { useEffect, useMemo, useState } from 'react';
import { LiveLine } from './live-line';
import type { MapLine } from './model';
import { useLineStyle } from './use-line-style';

/** The lines that draw a track as it is being recorded, in the rider's style. */
export function useLiveLine(track: Track | null): MapLine[] {
  const [line] = useState(() => new LiveLine());
  const style = useLineStyle();
  const parts = useMemo(() => (track ? line.partsOf(track) : []), [line, track]);
  const [caughtUp, setCaughtUp] = useState<{ from: typeof parts; to: typeof parts } | null>(null);
  useEffect(() => {
    if (!track || !line.isBehind) return;
    const timer = setInterval(() => {
      if (!line.catchUp(track)) return;
      clearInterval(timer);
      setCaughtUp({ from: parts, to: line.partsOf(track) });
    });
    return () => clearInterval(timer);
  }, [line, track, parts]);
  const shown = caughtUp?.from === parts ? caughtUp.to : parts;
  return useMemo(() => shown.map((paths, i) => ({ id: `live-${i}`, paths, ...style })), [shown, style]);
}
