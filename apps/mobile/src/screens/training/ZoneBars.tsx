import type { Zones } from '@bike/logbook/training/training';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERIES } from '../../charts/series';
import type { ChartSeries } from '../../charts/series';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

const CELL = { variant: 'callout', color: 'secondary', maxFontSizeMultiplier: 1.3 } as const;

export function ZoneBars({
  title,
  series,
  zones,
}: {
  title: string;
  series: ChartSeries;
  zones: Zones;
}): ReactElement {
  const format = useFormat();
  const color = SERIES[series].color[useTheme().dark ? 'dark' : 'light'];
  const { starts, seconds } = zones;
  const longestS = Math.max(...seconds);
  const rangeOf = (zone: number): string => {
    if (zone === 0) return `< ${format.number(starts[0])}`;
    const from = format.number(starts[zone - 1]);
    return zone === starts.length ? `≥ ${from}` : `${from}–${format.number(starts[zone] - 1)}`;
  };
  return (
    <View style={styles.zones}>
      <Text role="heading" aria-level={3} variant="footnote" weight="600" color="secondary">
        {title}
      </Text>
      {seconds.map((zoneS, zone) => (
        <View
          key={zone}
          accessible
          role="group"
          aria-label={i18n.t('Zone {zone}, {range}: {time}', {
            zone: zone + 1,
            range: rangeOf(zone),
            time: format.clock(zoneS),
          })}
          style={styles.row}
        >
          <Text {...CELL} color="text" weight="600">
            {format.number(zone + 1)}
          </Text>
          <Text {...CELL} style={styles.range}>
            {rangeOf(zone)}
          </Text>
          <View style={styles.lane}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * zoneS) / longestS}%`,
                  backgroundColor: color,
                  opacity: 0.4 + (0.6 * zone) / starts.length,
                },
              ]}
            />
          </View>
          <Text {...CELL} align="right" style={styles.time}>
            {format.clock(zoneS)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  range: { minWidth: 68 },
  time: { minWidth: 58 },
  lane: { flex: 1 },
  bar: { height: 10, borderRadius: radius.full },
});
