import type { LatLon } from '@bike/core/geo/distance';
import { PLACE_RADIUS_M, placeNear } from '@bike/logbook/commutes/places';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '../../map/MapView';
import type { MapMarker } from '../../map/model';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { MapLayout } from '../../ui/MapLayout';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { usePlaceName } from '../hidden-areas/use-place-name';
import { StageNumber } from '../tours/TourMap';
import { PlaceSheet, type Spot } from './PlaceSheet';

export function PlacesScreen(_: StaticScreenProps<undefined>): ReactElement {
  const { commutes, changes } = useLogbook();
  const { colors } = useTheme();
  const places = useSyncExternalStore(changes.subscribe, commutes.places);
  const [spot, setSpot] = useState<Spot | null>(null);
  const { data: frequent } = useLogbookQuery({
    key: ['frequent-ends'],
    topics: ['trips', 'settings'],
    read: () => commutes.frequentEnds(),
  });
  const circles = useMemo(
    () =>
      [...places, ...(frequent ?? [])].map((centre, i) => ({
        ...{ id: String(i), centre, radiusM: PLACE_RADIUS_M },
        color: i < places.length ? colors.graphic : colors.muted,
      })),
    [places, frequent, colors],
  );
  const markers: MapMarker[] = [
    ...places.map((place) => ({ id: place.id, position: place, content: <PlaceLabel name={place.name} /> })),
    ...(frequent ?? []).map((position, i) => ({
      id: `frequent-${i}`,
      position,
      content: <StageNumber number={i + 1} />,
    })),
  ];

  return (
    <MapLayout
      map={
        <MapView
          label={i18n.t('Map of your named places')}
          {...{ circles, markers }}
          onPress={(point) => setSpot(placeNear<Spot>([...places, ...(frequent ?? [])], point) ?? point)}
        />
      }
    >
      <Text variant="callout" color="secondary">
        {i18n.t(
          'Tap the map to name a place. Rides from one named place to another are named and tagged for you, old ones too. Names that you typed stay, and shares never show these.',
        )}
      </Text>
      {places.length > 0 && (
        <Section footer={places.length === 1 ? i18n.t('Name a second place to begin.') : undefined}>
          {places.map((place) => (
            <Row
              key={place.id}
              icon={MapPin}
              title={place.name}
              value={place.rideName}
              chevron
              onPress={() => setSpot(place)}
            />
          ))}
        </Section>
      )}
      {frequent && frequent.length > 0 && (
        <Section title={i18n.t('Where you often start or finish')}>
          {frequent.map(({ rides, ...point }, i) => (
            <FrequentRow key={i} number={i + 1} {...{ point, rides }} onPress={() => setSpot(point)} />
          ))}
        </Section>
      )}
      {spot && <PlaceSheet spot={spot} onClose={() => setSpot(null)} />}
    </MapLayout>
  );
}

function FrequentRow(props: {
  number: number;
  point: LatLon;
  rides: number;
  onPress: () => void;
}): ReactElement {
  const { number, point, rides, onPress } = props;
  return (
    <Row
      leading={<StageNumber number={number} />}
      leadingLabel={String(number)}
      title={usePlaceName(point) ?? i18n.t('Place {number}', { number })}
      subtitle={i18n.t('{rides, plural, one {# recent ride} other {# recent rides}}', { rides })}
      chevron
      onPress={onPress}
    />
  );
}

function PlaceLabel({ name }: { name: string }): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors.raised, boxShadow: shadow }]}>
      <Text variant="footnote" weight="600" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: 160, paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.full },
});
