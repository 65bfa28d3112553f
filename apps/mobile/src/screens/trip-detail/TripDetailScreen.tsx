import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share from 'lucide-react-native/icons/share';
import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useTrip } from '../../state/use-trip';
import { Button } from '../../ui/Button';
import { HeaderActions } from '../../ui/HeaderActions';
import { IconButton } from '../../ui/IconButton';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { EnteredRide } from '../manual/EnteredRide';
import { TripDetail } from './TripDetail';

export function TripDetailScreen({
  route,
}: StaticScreenProps<{ tripId: string; saved?: 'now' }>): ReactElement {
  const { tripId, saved } = route.params;
  const navigation = useNavigation();
  const trip = useTrip(tripId);
  // A trip's track never changes, so no topic makes its digest stale.
  const digest = useLogbookQuery({
    key: ['digest', tripId],
    topics: [],
    read: ({ digests }) => digests.get(tripId),
  });

  const canShare = trip.data?.deletedAtMs === null && trip.data.hasPlaces;
  const isRoute = trip.data?.kind === 'route';
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(isRoute && { title: i18n.t('Route') }),
      headerRight: () =>
        canShare && (
          <HeaderActions>
            <IconButton
              label={i18n.t('Share')}
              icon={Share}
              onPress={() => navigation.navigate('Share', { tripId })}
            />
          </HeaderActions>
        ),
    });
  }, [navigation, canShare, isRoute, tripId]);

  if (trip.data?.source === 'manual') return <EnteredRide trip={trip.data} />;
  if (trip.data && digest.data)
    return <TripDetail key={tripId} trip={trip.data} digest={digest.data} isNew={saved === 'now'} />;
  return (
    <Screen>
      {trip.data === null ? (
        <EmptyState
          icon={MapPinOff}
          title={i18n.t('Trip not found')}
          message={i18n.t('It was erased, or it is on another device.')}
        >
          <Button
            label={i18n.t('Back to Trips')}
            onPress={() => navigation.navigate('Trips', {}, { pop: true })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={trip.data ? digest : trip} />
      )}
    </Screen>
  );
}
