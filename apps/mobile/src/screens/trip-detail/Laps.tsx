import type { LapFigures } from '@bike/core/figures/lap-figures';
import { lapTable } from '@bike/logbook/laps/lap-table';
import type { Trip } from '@bike/logbook/trips/trip';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Section } from '../../ui/Section';
import { ErrorState, Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import type { Format } from '../../ui/use-format';
import { useFolded } from './use-folded';

/** Six columns must keep to one line each. */
const MOST_TEXT_SCALE = 1.2;

interface Column {
  readonly heading: string;
  readonly isUnit: boolean;
  readonly write: (lap: LapFigures) => string;
}

/** Those that some lap has a value for. */
function columnsOf(laps: readonly LapFigures[], format: Format): Column[] {
  const { distance, speed } = format.units;
  const measure = (heading: string, key: keyof LapFigures, inSi = 1, decimals = 0): Column[] =>
    laps.some((lap) => lap[key])
      ? [{ heading, isUnit: true, write: (lap) => format.number((lap[key] ?? NaN) / inSi, decimals) }]
      : [];
  return [
    ...measure(distance.symbol, 'distanceM', distance.inSi, 2),
    { heading: i18n.t('Time'), isUnit: false, write: ({ movingS }) => format.clock(Math.round(movingS)) },
    ...measure(speed.symbol, 'avgSpeedMps', speed.inSi, 1),
    ...measure(i18n.t('bpm'), 'avgHeartRateBpm'),
    ...measure('W', 'avgPowerW'),
  ];
}

/** For a trip that has laps. */
export function Laps({ trip }: { trip: Trip }): ReactElement {
  const table = useLogbookQuery({
    key: ['laps', trip.id, trip.laps],
    topics: [],
    read: ({ trips }) => lapTable(trips, trip.id),
  });
  return (
    <Section title={i18n.t('Laps')}>
      {table.isPending && <Loading label={i18n.t('Working out the laps')} />}
      {table.isError && <ErrorState message={explain(table.error)} onRetry={() => void table.refetch()} />}
      {table.data && <LapTable laps={table.data} />}
    </Section>
  );
}

function LapTable({ laps }: { laps: readonly LapFigures[] }): ReactElement {
  const format = useFormat();
  const [shown, toggle] = useFolded(
    laps,
    i18n.t('Show all {count, plural, one {# lap} other {# laps}}', { count: laps.length }),
  );
  const columns = columnsOf(laps, format);
  const spoken = (lap: LapFigures): string =>
    columns
      .map(({ heading, isUnit, write }) => (isUnit ? `${write(lap)} ${heading}` : write(lap)))
      .join(', ');
  return (
    <>
      <View style={styles.table}>
        <View aria-hidden>
          <Cells isHeading number="" cells={columns.map(({ heading }) => heading)} />
        </View>
        {shown.map((lap, i) => (
          <View
            key={i}
            accessible
            role="group"
            aria-label={i18n.t('Lap {number}: {figures}', { number: i + 1, figures: spoken(lap) })}
          >
            <Cells number={format.number(i + 1)} cells={columns.map(({ write }) => write(lap))} />
          </View>
        ))}
      </View>
      {toggle}
    </>
  );
}

function Cells({
  number,
  cells,
  isHeading,
}: {
  number: string;
  cells: string[];
  isHeading?: boolean;
}): ReactElement {
  const look = {
    variant: isHeading ? 'caption' : 'callout',
    maxFontSizeMultiplier: MOST_TEXT_SCALE,
  } as const;
  return (
    <View style={styles.row}>
      <Text {...look} color="secondary" style={styles.number}>
        {number}
      </Text>
      {cells.map((cell, i) => (
        <Text
          key={i}
          {...look}
          color={isHeading ? 'secondary' : 'text'}
          align="right"
          style={i < 2 ? styles.wide : styles.cell}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: space.lg, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 24 },
  cell: { flex: 1 },
  wide: { flex: 1.5 },
});
