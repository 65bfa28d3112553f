import { lacksProfile } from '@bike/logbook/elevation/elevation';
import type { Trip } from '@bike/logbook/trips/trip';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useShowTrip } from '../../navigation/use-show-trip';
import { useLogbook } from '../../state/use-logbook';

/** Gives a route without heights its profile once downloaded maps cover it. True while it does. */
export function useRouteProfile(trip: Trip): boolean {
  const { elevation, maps } = useLogbook();
  const show = useEffectEvent(useShowTrip());
  const coverage = useSyncExternalStore(maps.subscribe, maps.coverage);
  const isDue =
    useIsFocused() && lacksProfile(trip) && coverage.has({ lat: trip.startLat, lon: trip.startLon });
  const { mutate, isPending } = useMutation({
    mutationFn: (tripId: string) => elevation.completeRoute(tripId),
    networkMode: 'always',
    scope: { id: 'route-profile' },
  });
  useEffect(() => {
    // Unlike the hook's own, this callback is dropped once the screen has gone.
    if (isDue) mutate(trip.id, { onSuccess: (route) => route && show(route.id) });
  }, [isDue, coverage, trip.id, mutate]);
  return isPending;
}
