import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useMapColors, withOpacity } from '../colors';
import { DOT_PT } from './town-layout';
import type { TownLabel } from './town-layout';

const CITY_POPULATION = 100_000;
const DIRECTIONS = {
  center: 'column',
  bottom: 'column',
  top: 'column-reverse',
  left: 'row-reverse',
  right: 'row',
} as const;

export const TownName = memo(function TownName({ town, anchor }: Omit<TownLabel, 'position'>): ReactElement {
  const colors = useMapColors();
  const isCity = town.population >= CITY_POPULATION;
  return (
    <View style={[styles.label, { flexDirection: DIRECTIONS[anchor] }]}>
      <Text
        variant={isCity ? 'footnote' : 'caption'}
        weight={isCity ? '700' : '500'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={[styles.name, { color: colors.town, backgroundColor: withOpacity(colors.ground, 0.8) }]}
      >
        {town.name}
      </Text>
      {anchor !== 'center' && (
        <View
          style={[
            styles.dot,
            { borderColor: colors.town, backgroundColor: isCity ? colors.town : colors.ground },
          ]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { alignItems: 'center' },
  name: { paddingHorizontal: 3, borderRadius: 4 },
  dot: { width: DOT_PT, height: DOT_PT, borderWidth: 1.5, borderRadius: radius.full },
});
