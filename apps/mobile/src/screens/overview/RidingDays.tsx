import { addDays, utcMsOf, weekAround, type Day, type DayRange } from '@bike/core/calendar/days';
import { divide, weeksOfMonth } from '@bike/core/calendar/periods';
import type { DayTotals } from '@bike/core/progress/running-totals';
import type { Measure } from '@bike/core/records/summary';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSettings } from '../../state/use-settings';
import { Pressable } from '../../ui/Pressable';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, size, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { totalsLabel } from './labels';
import { AXIS_LABEL } from '../../charts/ValueAxis';

/** A day's disc, in points on a month's page, and as a share of its cell in a year's. */
const DISC_PT = { least: 22, most: 36 };
const DOT = { rest: 0.1, least: 0.22, most: 0.46 };

interface Calendar {
  readonly today: Day;
  readonly weekStart: number;
  readonly measure: Measure;
  readonly ridden: ReadonlyMap<Day, DayTotals>;
  /** From 0 to 1, so that a disc's area tells the amount. */
  readonly sizeOf: (totals: DayTotals) => number;
}

interface RidingDaysProps {
  period: PeriodReport;
  measure: Measure;
  onDay: (day: Day) => void;
  onMonth: (day: Day) => void;
}

/** A calendar in which a longer day is a larger disc. */
export function RidingDays({ period, measure, onDay, onMonth }: RidingDaysProps): ReactElement {
  const { weekStart } = useSettings();
  const { days, today } = period;
  const most = Math.max(1, ...days.map((totals) => totals[measure] ?? 0));
  const calendar: Calendar = {
    ...{ today, weekStart, measure },
    ridden: new Map(days.map((totals) => [totals.day, totals])),
    sizeOf: (totals) => Math.sqrt((totals[measure] ?? 0) / most),
  };
  return (
    <Section
      title={i18n.t('{count, plural, one {# riding day} other {# riding days}}', { count: days.length })}
    >
      {period.span === 'month' ? (
        <MonthPage {...calendar} month={period} onPress={onDay} />
      ) : (
        <View style={styles.year}>
          {divide(period, 'month', weekStart).map((month) => (
            <SmallMonth key={month.from} {...calendar} month={month} onPress={onMonth} />
          ))}
        </View>
      )}
    </Section>
  );
}

interface MonthProps extends Calendar {
  month: DayRange;
  onPress: (day: Day) => void;
}

function MonthPage({ month, today, weekStart, measure, ridden, sizeOf, onPress }: MonthProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const firstWeekday = weekAround(month.from, weekStart).from;

  function cell(day: Day | null, column: number): ReactElement {
    const totals = day && ridden.get(day);
    const number = day && (
      <Text
        {...AXIS_LABEL}
        color={totals ? 'onAccent' : day === today ? 'accent' : 'secondary'}
        weight={day === today ? '800' : '500'}
      >
        {format.number(Number(day.slice(8)))}
      </Text>
    );
    if (!totals)
      return (
        <View key={column} aria-hidden style={styles.day}>
          {number}
        </View>
      );
    const width = DISC_PT.least + (DISC_PT.most - DISC_PT.least) * sizeOf(totals);
    return (
      <Pressable
        key={column}
        role="button"
        aria-label={totalsLabel({ ...totals, from: day, to: day }, measure, format)}
        onPress={() => onPress(day)}
        style={({ pressed }) => [styles.day, pressed && styles.pressed]}
      >
        <View style={[styles.disc, { width, height: width, backgroundColor: colors.accentFill }]}>
          {number}
        </View>
      </Pressable>
    );
  }

  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: 7 }, (_, i) => (
          <Text key={i} {...AXIS_LABEL} align="center" numberOfLines={1} style={styles.weekday}>
            {format.weekday(utcMsOf(addDays(firstWeekday, i)), 'UTC')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

function SmallMonth({ month, today, weekStart, ridden, sizeOf, onPress }: MonthProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const [rides, rests]: string[][] = [[], []];
  for (const [row, week] of weeksOfMonth(month, weekStart).entries()) {
    for (const [column, day] of week.entries()) {
      const totals = day && ridden.get(day);
      if (totals) rides.push(dot(column, row, DOT.least + (DOT.most - DOT.least) * sizeOf(totals)));
      else if (day) rests.push(dot(column, row, DOT.rest));
    }
  }
  const ms = utcMsOf(month.from);
  return (
    <Pressable
      role="button"
      aria-label={i18n.t('{count, plural, one {# riding day in {month}} other {# riding days in {month}}}', {
        count: rides.length,
        month: format.monthYear(ms, 'UTC'),
      })}
      disabled={rides.length === 0}
      onPress={() => onPress(month.from)}
      style={({ pressed }) => [styles.smallMonth, pressed && styles.pressed]}
    >
      <Text {...AXIS_LABEL} numberOfLines={1}>
        {format.month(ms, 'UTC')}
      </Text>
      <View aria-hidden style={styles.dots}>
        <Svg width="100%" height="100%" viewBox="0 0 7 6">
          <Path d={rests.join('')} fill={month.from > today ? colors.separator : colors.muted} />
          <Path d={rides.join('')} fill={colors.graphic} />
        </Svg>
      </View>
    </Pressable>
  );
}

/** One path for a month's dots is far quicker to draw than a circle each. */
function dot(column: number, row: number, exactRadius: number): string {
  const r = Number(exactRadius.toFixed(2));
  // eslint-disable-next-line lingui/no-unlocalized-strings -- an SVG path
  return `M${column + 0.5} ${row + 0.5}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

const styles = StyleSheet.create({
  month: { padding: space.sm, paddingTop: space.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: space.xs },
  day: { flex: 1, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  pressed: { opacity: 0.65 },
  year: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  smallMonth: { width: '25%', gap: space.xs, padding: 6 },
  dots: { aspectRatio: 7 / 6 },
});
