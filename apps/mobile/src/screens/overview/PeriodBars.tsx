import type { Measure } from '@bike/core/records/summary';
import type { Bar, PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { barLabel, totalsLabel } from './labels';
import { lookOfMeasure, measureOptions } from './measures';
import { AXIS_LABEL, GridLines, PLOT_HEIGHT, scaleTo, ValueAxis } from '../../charts/ValueAxis';

const MOST_BARS_WITH_VALUES = 7;
/** More bars than this keep their width, and scroll. */
const MOST_FITTED_BARS = 12;
/** In a narrower window, so many bars are 24 pt wide only without the axis and padding beside them. */
const ROOMY_WINDOW = 390;
const MOST_BARS_BESIDE_AXIS = 9;

interface PeriodBarsProps {
  period: PeriodReport;
  measure: Measure;
  onMeasure: (measure: Measure) => void;
  onPress: (bar: Bar) => void;
}

export function PeriodBars({ period, measure, onMeasure, onPress }: PeriodBarsProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { bars, barUnit } = period;
  const { symbol, inSi } = lookOfMeasure(measure, format).unit;
  const valueOf = (bar: Bar): number => (bar[measure] ?? 0) / inSi;
  const scale = scaleTo(bars.map(valueOf));
  const scrolls = bars.length > MOST_FITTED_BARS;
  const isTight =
    useWindowDimensions().width < ROOMY_WINDOW && bars.length > MOST_BARS_BESIDE_AXIS && !scrolls;

  const columns = bars.map((bar) => {
    const value = valueOf(bar);
    return (
      <View key={bar.from} style={scrolls ? styles.fixedColumn : styles.column}>
        <View aria-hidden>
          <View style={styles.plot}>
            {value > 0 && bars.length <= MOST_BARS_WITH_VALUES && (
              <Text {...AXIS_LABEL} color="text" weight="600" style={{ backgroundColor: colors.surface }}>
                {format.number(value, value < 10 ? 1 : 0)}
              </Text>
            )}
            {bar.trips > 0 && (
              <View
                style={[
                  styles.bar,
                  { height: Math.max(3, scale.heightOf(value)), backgroundColor: colors.graphic },
                ]}
              />
            )}
          </View>
          <Text {...AXIS_LABEL} align="center" numberOfLines={1} style={styles.label}>
            {barLabel(bar, period, format)}
          </Text>
        </View>
        {bar.trips > 0 && (
          <Pressable
            role="button"
            testID="bar"
            aria-label={totalsLabel(bar, measure, format)}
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
        '{barUnit, select, day {Per day ({symbol})} week {Per week ({symbol})} month {Per month ({symbol})} other {Per year ({symbol})}}',
        { barUnit, symbol },
      )}
      footer={i18n.t('Tap a bar to see its trips.')}
    >
      <View style={[styles.chart, isTight && styles.tightChart]}>
        <View style={styles.column}>
          <GridLines scale={scale} />
          {scrolls ? <ManyYears>{columns}</ManyYears> : <View style={styles.columns}>{columns}</View>}
        </View>
        {isTight ? (
          <Text aria-hidden {...AXIS_LABEL} style={styles.topTick}>
            {format.number(scale.top)} {symbol}
          </Text>
        ) : (
          <ValueAxis scale={scale} />
        )}
      </View>
      <View style={styles.measures}>
        <SegmentedControl
          label={i18n.t('What the charts show')}
          options={measureOptions(['distanceM', 'movingS', 'elevGainM'], format)}
          value={measure}
          onChange={onMeasure}
        />
      </View>
    </Section>
  );
}

/** Opens on the latest, with a button for as long as earlier ones lie off the chart. */
function ManyYears({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const [hasEarlier, setHasEarlier] = useState(false);
  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        contentContainerStyle={styles.scrolled}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setHasEarlier(nativeEvent.contentOffset.x > space.xs)}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {children}
      </ScrollView>
      {hasEarlier && (
        <IconButton
          icon={ChevronLeft}
          label={i18n.t('Earlier years')}
          variant="floating"
          style={styles.earlier}
          onPress={() => scroller.current?.scrollTo({ x: 0 })}
        />
      )}
    </>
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
  earlier: { position: 'absolute', top: 0, left: 0 },
  pressed: { opacity: 0.25, borderRadius: radius.sm },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', maxWidth: 44, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  label: { marginTop: 6 },
  measures: { padding: space.md, paddingTop: 0 },
});
