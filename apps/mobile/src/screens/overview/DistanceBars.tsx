import { rangeLabel } from '@bike/core/calendar/range-label';
import type { Bar, PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import { nice, ticks } from 'd3-array';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { Pressable } from '../../ui/Pressable';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { barLabel } from './labels';

const PLOT_HEIGHT = 150;
/** Room above the plot for the tallest bar's value. */
const HEADROOM = 20;
const TICKS = 3;
const MOST_BARS_WITH_VALUES = 7;
/** More bars than this keep their width, and scroll. */
const MOST_FITTED_BARS = 12;
/** In a narrower window, so many bars are 24 pt wide only without the axis and padding beside them. */
const ROOMY_WINDOW = 390;
const MOST_BARS_BESIDE_AXIS = 9;
/** Labels stand in narrow columns; a screen reader gets each bar's in full. */
const LABEL = { variant: 'caption', color: 'secondary', maxFontSizeMultiplier: 1.2 } as const;

export function DistanceBars({
  period,
  onPress,
}: {
  period: PeriodReport;
  onPress: (bar: Bar) => void;
}): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { bars, barUnit } = period;
  const { symbol, inSi } = format.units.distance;
  const [, top] = nice(0, Math.max(TICKS, ...bars.map((bar) => bar.distanceM / inSi)), TICKS);
  const heightOf = (value: number): number => (value / top) * PLOT_HEIGHT;
  const levels = ticks(0, top, TICKS).map((value) => ({
    value,
    top: HEADROOM + PLOT_HEIGHT - heightOf(value),
  }));
  const scrolls = bars.length > MOST_FITTED_BARS;
  const scroller = useRef<ScrollViewInstance>(null);
  const isTight =
    useWindowDimensions().width < ROOMY_WINDOW && bars.length > MOST_BARS_BESIDE_AXIS && !scrolls;

  const columns = bars.map((bar) => {
    const value = bar.distanceM / inSi;
    return (
      <View key={bar.from} style={scrolls ? styles.fixedColumn : styles.column}>
        <View aria-hidden>
          <View style={styles.plot}>
            {bar.trips > 0 && bars.length <= MOST_BARS_WITH_VALUES && (
              <Text {...LABEL} color="text" weight="600" style={{ backgroundColor: colors.surface }}>
                {format.number(value, value < 10 ? 1 : 0)}
              </Text>
            )}
            {bar.trips > 0 && (
              <View
                style={[
                  styles.bar,
                  { height: Math.max(3, heightOf(value)), backgroundColor: colors.graphic },
                ]}
              />
            )}
          </View>
          <Text {...LABEL} align="center" numberOfLines={1} style={styles.label}>
            {barLabel(bar, period, format)}
          </Text>
        </View>
        {bar.trips > 0 && (
          <Pressable
            role="button"
            testID="bar"
            aria-label={i18n.t('{period}: {distance}, {count, plural, one {# trip} other {# trips}}', {
              period: rangeLabel(bar, format),
              distance: format.distance(bar.distanceM),
              count: bar.trips,
            })}
            onPress={() => onPress(bar)}
            style={({ pressed }) => [
              StyleSheet.absoluteFill,
              pressed && [styles.pressed, { backgroundColor: colors.muted }],
            ]}
          />
        )}
      </View>
    );
  });

  return (
    <Section
      title={i18n.t(
        '{barUnit, select, day {Distance per day} week {Distance per week} month {Distance per month} other {Distance per year}} ({symbol})',
        { barUnit, symbol },
      )}
      footer={i18n.t('Tap a bar to see its trips.')}
    >
      <View style={[styles.chart, isTight && styles.tightChart]}>
        <View style={styles.column}>
          {levels.map((level) => (
            <View
              key={level.value}
              style={[styles.gridLine, { top: level.top, backgroundColor: colors.separator }]}
            />
          ))}
          {scrolls ? (
            <ScrollView
              ref={scroller}
              horizontal
              contentContainerStyle={styles.scrolled}
              onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
            >
              {columns}
            </ScrollView>
          ) : (
            <View style={styles.columns}>{columns}</View>
          )}
        </View>
        {isTight ? (
          <Text aria-hidden {...LABEL} style={styles.topTick}>
            {format.number(top)} {symbol}
          </Text>
        ) : (
          <View aria-hidden>
            <Text {...LABEL} style={styles.axisSpacer}>
              {format.number(top)}
            </Text>
            {levels.map((level) => (
              <Text key={level.value} {...LABEL} style={[styles.tick, { top: level.top - space.sm }]}>
                {format.number(level.value)}
              </Text>
            ))}
          </View>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs, padding: space.md },
  tightChart: { paddingHorizontal: 0 },
  topTick: { position: 'absolute', top: space.md, right: space.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  scrolled: { flexGrow: 1 },
  fixedColumn: { flexGrow: 1, width: 28 },
  pressed: { opacity: 0.25, borderRadius: radius.sm },
  plot: { height: HEADROOM + PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', maxWidth: 44, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  label: { marginTop: 6 },
  gridLine: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
  // Gives the axis the width of its longest number.
  axisSpacer: { opacity: 0 },
  tick: { position: 'absolute', right: 0 },
});
