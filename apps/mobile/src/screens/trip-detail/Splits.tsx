import { splitSpeedMps } from '@bike/core/digest/splits';
import type { Split } from '@bike/core/digest/splits';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import { useFolded } from './use-folded';

/** Time, speed and climb for each kilometre or mile. A trip without times has none. */
export function Splits({ splits }: { splits: readonly Split[] }): ReactElement | null {
  const format = useFormat();
  const [shown, toggle] = useFolded(
    splits,
    i18n.t('Show all {count, plural, one {# split} other {# splits}}', { count: splits.length }),
  );
  const fastestMps = Math.max(...splits.map((split) => splitSpeedMps(split) ?? 0));
  if (splits.length < 2 || fastestMps === 0) return null;

  const { distance, speed, elevation } = format.units;
  return (
    <Section title={i18n.t('Splits')}>
      <View style={styles.table}>
        <View aria-hidden>
          <Cells
            heading
            distance={distance.symbol}
            time={i18n.t('Time')}
            speed={speed.symbol}
            climb={`± ${elevation.symbol}`}
          />
        </View>
        {shown.map((split) => (
          <SplitRow key={split.toM} split={split} fastestMps={fastestMps} isLast={split === splits.at(-1)} />
        ))}
      </View>
      {toggle}
    </Section>
  );
}

function SplitRow({
  split,
  fastestMps,
  isLast,
}: {
  split: Split;
  fastestMps: number;
  isLast: boolean;
}): ReactElement {
  const format = useFormat();
  const { distance, speed, elevation } = format.units;
  const { toM, movingS, elevChangeM } = split;
  const speedMps = splitSpeedMps(split);
  const climb = elevChangeM === null ? null : Math.round(elevChangeM / elevation.inSi);
  const decimals = isLast ? 1 : 0;
  const spoken = [
    format.clock(movingS),
    format.speed(speedMps),
    ...(climb === null ? [] : [format.elevation(elevChangeM)]),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={i18n.t('Split to {distance}: {figures}', {
        distance: format.distance(toM, decimals),
        figures: spoken.join(', '),
      })}
    >
      <Cells
        distance={format.number(toM / distance.inSi, decimals)}
        time={format.clock(movingS)}
        speed={format.number(speedMps && speedMps / speed.inSi, 1)}
        climb={`${climb !== null && climb > 0 ? '+' : ''}${format.number(climb)}`}
        share={(speedMps ?? 0) / fastestMps}
      />
    </View>
  );
}

interface CellsProps extends Record<'distance' | 'time' | 'speed' | 'climb', string> {
  heading?: boolean;
  /** Of the fastest split's speed. */
  share?: number;
}

function Cells({ distance, time, speed, climb, heading, share }: CellsProps): ReactElement {
  const { colors } = useTheme();
  const { cramped } = useLayout();
  const cell = {
    variant: heading ? 'caption' : 'callout',
    color: 'secondary',
    maxFontSizeMultiplier: 1.6,
    style: styles.cell,
  } as const;
  return (
    <View style={styles.row}>
      <Text {...cell}>{distance}</Text>
      <Text {...cell} color={heading ? 'secondary' : 'text'} weight={heading ? undefined : '600'}>
        {speed}
      </Text>
      {!cramped && (
        <View style={styles.lane}>
          {share !== undefined && (
            <View
              style={[
                styles.bar,
                { width: `${share * 100}%`, backgroundColor: colors.graphic, opacity: share === 1 ? 1 : 0.5 },
              ]}
            />
          )}
        </View>
      )}
      <Text {...cell} align="right">
        {time}
      </Text>
      <Text {...cell} align="right">
        {climb}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: space.lg, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, minWidth: 46 },
  lane: { flex: 2.4 },
  bar: { height: 10, borderRadius: radius.full },
});
