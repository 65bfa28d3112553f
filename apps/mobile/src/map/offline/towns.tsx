import type { Place } from '@bike/logbook/places/ports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useMapColors, withOpacity } from '../colors';
import type { MapMarker, Viewport } from '../model';
import { offsetOf } from '../projection';

const CITY_POPULATION = 100_000;
const CHARACTER_PT = 8;
const CLEARANCE_PT = { x: 28, y: 44 };
const SQUARE_POINTS_PER_TOWN = 16_000;

/** Labels for as many towns as fit without touching, the largest first. */
export function townMarkers(towns: readonly Place[], view: Viewport): MapMarker[] {
  const most = Math.ceil((view.width * view.height) / SQUARE_POINTS_PER_TOWN);
  const placed: { town: Place; x: number; y: number; halfWidth: number }[] = [];
  for (const town of towns) {
    const label = { town, ...offsetOf(town, view), halfWidth: (town.name.length * CHARACTER_PT) / 2 };
    const touches = placed.some(
      ({ x, y, halfWidth }) =>
        Math.abs(x - label.x) < halfWidth + label.halfWidth + CLEARANCE_PT.x &&
        Math.abs(y - label.y) < CLEARANCE_PT.y,
    );
    if (!touches && placed.length < most) placed.push(label);
  }
  return placed.map(({ town }) => ({
    id: `town ${town.lat} ${town.lon}`,
    position: town,
    label: town.name,
    anchor: 'bottom',
    content: <TownLabel town={town} />,
  }));
}

function TownLabel({ town }: { town: Place }): ReactElement {
  const colors = useMapColors();
  const isCity = town.population >= CITY_POPULATION;
  return (
    <View style={styles.label}>
      <Text
        variant={isCity ? 'callout' : 'caption'}
        weight={isCity ? '700' : '500'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={[styles.name, { color: colors.town, backgroundColor: withOpacity(colors.ground, 0.7) }]}
      >
        {town.name}
      </Text>
      <View
        style={[
          styles.dot,
          { borderColor: colors.town, backgroundColor: isCity ? colors.town : colors.ground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', gap: 1 },
  name: { paddingHorizontal: 3, borderRadius: 4 },
  dot: { width: 7, height: 7, borderWidth: 1.5, borderRadius: radius.full },
});
