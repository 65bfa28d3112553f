import { lacksProfile } from '@bike/logbook/elevation/elevation';
import type { Trip } from '@bike/logbook/trips/trip';
import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCoverage } from '../../map/downloaded/use-coverage';
import { useLogbook } from '../../state/use-logbook';

/** Gives the shown route its profile, if it has none, once downloaded maps cover it. True while it does. */
export function useRouteProfile(trip: Trip): boolean {
  const { elevation } = useLogbook();
  const navigation = useNavigation();
  const coverage = useCoverage();
  const isDue =
    useIsFocused() && lacksProfile(trip) && coverage.has({ lat: trip.startLat, lon: trip.startLon });
  const { mutate, isPending } = useMutation({
    mutationFn: (tripId: string) => elevation.completeRoute(tripId),
    // In place, since the rider may have gone on to another screen.
    onSuccess: (route) => route && navigation.dispatch(CommonActions.setParams({ tripId: route.id })),
    networkMode: 'always',
    scope: { id: 'route-profile' },
  });
  useEffect(() => {
    if (isDue) mutate(trip.id);
  }, [isDue, coverage, trip.id, mutate]);
  return isPending;
}
