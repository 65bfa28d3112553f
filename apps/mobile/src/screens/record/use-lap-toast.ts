import { lastWholeLap } from '@bike/core/recorder/lap-ends';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { i18n } from '@bike/messages/i18n';
import { useEffect, useRef } from 'react';
import { showToast } from '../../ui/toast';
import { useFormat } from '../../ui/use-format';

/** Shows each lap as it ends, whichever page is in view. */
export function useLapToast(ride: LiveRide | null): void {
  const format = useFormat();
  const ends = ride?.state === 'stopping' ? undefined : ride?.lapEnds;
  const seen = useRef(ends?.length);
  useEffect(() => {
    const lap = ends && ends.length > (seen.current ?? Infinity) ? lastWholeLap(ends) : null;
    seen.current = ends?.length;
    if (!lap) return;
    showToast(
      i18n.t('Lap {number}: {distance} in {time}', {
        number: seen.current,
        distance: format.distance(lap.distanceM, 2),
        time: format.clock(lap.movingS),
      }),
    );
  }, [ends, format]);
}
