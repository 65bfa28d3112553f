import { hasDistance } from '@bike/logbook/trips/too-short';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { endMarkers } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { NameHeading } from './NameHeading';

/** Beside the table. It keeps the last trip until the next is read, so that the map stays. */
export function TripPreview({ tripId }: { tripId: string }): ReactElement | null {
  const navigation = useNavigation();
  const format = useFormat();
  const { data: trip } = useLogbookQuery({
    key: ['trip-preview', tripId],
    topics: ['trips'],
    keepPrevious: true,
    read: ({ trips }) => trips.find(tripId),
  });
  if (!trip) return null;
  const { parts } = format;
  const details = [
    [i18n.t('Places'), !trip.isIndoor && trip.towns?.join(', ')],
    [i18n.t('Bike'), trip.bike],
    [i18n.t('Tags'), trip.tags.join(', ')],
    [i18n.t('Notes'), trip.notes],
  ].filter((detail): detail is [string, string] => Boolean(detail[1]));
  return (
    <>
      {trip.hasPlaces && <PreviewMap trip={trip} />}
      <Screen
        footer={
          <Button
            label={i18n.t('Open')}
            variant="tinted"
            onPress={() => navigation.navigate('TripDetail', { tripId })}
          />
        }
      >
        <NameHeading name={trip.name} detail={format.dateTime(trip.startedAtMs, trip.timeZone)} />
        <Section padded>
          <FigureGrid>
            <Figure
              size="small"
              label={i18n.t('Distance')}
              value={parts.distance(hasDistance(trip) ? trip.distanceM : null)}
            />
            <Figure size="small" label={i18n.t('Elevation gain')} value={parts.elevation(trip.elevGainM)} />
            {trip.kind === 'ride' && (
              <Figure size="small" label={i18n.t('Moving time')} value={parts.clock(trip.movingS || null)} />
            )}
            {trip.kind === 'ride' && (
              <Figure
                size="small"
                label={i18n.t('Average speed')}
                value={parts.speed(trip.avgSpeedMps || null)}
              />
            )}
          </FigureGrid>
        </Section>
        {details.length > 0 && (
          <Section>
            {details.map(([title, subtitle]) => (
              <Row key={title} {...{ title, subtitle }} subtitleLines={4} />
            ))}
          </Section>
        )}
      </Screen>
    </>
  );
}

function PreviewMap({ trip: { id, name } }: { trip: Trip }): ReactElement {
  const style = useLineStyle();
  const { data: paths } = useLogbookQuery({
    key: ['trip-paths', id],
    topics: [],
    keepPrevious: true,
    read: async ({ digests }) => exactPathsOf((await digests.get(id)).line),
  });
  const lines = useMemo(() => paths && [{ id: 'trip', ...style, paths }], [paths, style]);
  return (
    <View style={styles.map}>
      <MapView
        label={i18n.t('Map of {name}', { name })}
        lines={lines}
        markers={endMarkers(paths ?? [])}
        interactive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: '38%' } });
