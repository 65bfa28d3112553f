import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** What a ride added to those before it, if anything. */
export function RideGains({ trip }: { trip: Trip }): ReactElement | null {
  const navigation = useNavigation();
  const { data } = useLogbookQuery({
    key: ['gains', trip.id, useSettings().units],
    topics: ['trips'],
    read: async ({ overview, trips }) => overview.gains((await trips.find(trip.id)) ?? trip),
  });
  if (!data || (data.newSquares === 0 && data.eddington === null)) return null;
  return (
    <Section>
      {data.newSquares > 0 && (
        <Row
          icon={Grid}
          title={i18n.t('{count, plural, one {# new map square} other {# new map squares}}', {
            count: data.newSquares,
          })}
          chevron
          onPress={() => navigation.navigate('RideSquares', { tripId: trip.id })}
        />
      )}
      {data.eddington !== null && (
        <Row
          icon={Sigma}
          title={i18n.t('Raised your Eddington number to {number}', { number: data.eddington })}
        />
      )}
    </Section>
  );
}
