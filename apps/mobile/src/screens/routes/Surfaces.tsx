import { i18n } from '@bike/messages/i18n';
import type { Section } from '@bike/routing/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

/** A remainder under this is rounding. */
const LEAST_M = 20;

export function surfaceLengthsM(sections: readonly Section[]): Record<'paved' | 'unpaved' | 'walk', number> {
  const lengthOf = (isOfSort: (section: Section) => boolean): number =>
    sections.filter(isOfSort).reduce((sum, { fromM, toM }) => sum + toM - fromM, 0);
  return {
    paved: lengthOf((each) => !each.isWalk && each.surface === 'paved'),
    unpaved: lengthOf((each) => !each.isWalk && each.surface === 'unpaved'),
    walk: lengthOf((each) => each.isWalk),
  };
}

/** How much of a route is paved, unpaved and walked. What no section names is unknown. */
export function Surfaces({
  sections,
  distanceM,
}: {
  sections: readonly Section[];
  distanceM: number;
}): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const { paved, unpaved, walk } = surfaceLengthsM(sections);
  const known = [
    { label: i18n.t('Paved'), color: colors.graphic, metres: paved },
    { label: i18n.t('Unpaved'), color: colors.warningFill, metres: unpaved },
    { label: i18n.t('Walk the bike'), color: colors.text, metres: walk },
  ];
  const unknownM = known.reduce((rest, { metres }) => rest - metres, distanceM);
  const sorts = [
    ...known,
    { label: i18n.t('Unknown'), color: colors.muted, metres: unknownM < LEAST_M ? 0 : unknownM },
  ].filter(({ metres }) => metres >= 1);
  return (
    <View style={styles.whole}>
      <View aria-hidden style={styles.bar}>
        {sorts.map(({ label, color, metres }) => (
          <View key={label} style={[styles.share, { flex: metres, backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.key}>
        {sorts.map(({ label, color, metres }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="footnote" color="secondary">
              {i18n.t('{surface} {distance}', { surface: label, distance: format.shortDistance(metres) })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.sm },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radius.full, overflow: 'hidden' },
  share: { minWidth: 3 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
