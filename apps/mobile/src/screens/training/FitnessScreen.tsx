import { addDays, utcMsOf } from '@bike/core/calendar/days';
import type { FitnessDay } from '@bike/core/training/load';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { LinesChart, LinesKey } from '../../charts/LinesChart';
import type { ChartLine } from '../../charts/LinesChart';
import { SERIES } from '../../charts/series';
import { Figure, FigureGrid } from '../../ui/Figure';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { PowerCurve } from './PowerCurve';
import { useToday, useTrainingQuery } from './queries';

const SPANS_IN_MONTHS = [3, 6, 12];
const DAYS_A_MONTH = 30.4;

const wordSpan = (count: number): string =>
  i18n.t('{count, plural, one {# month} other {# months}}', { count });

export function FitnessScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [months, setMonths] = useState(6);
  const range = { from: addDays(today, -Math.round(months * DAYS_A_MONTH)), to: today };
  const query = useTrainingQuery(['fitness', range], async (training) => ({
    hasThresholds: training.thresholds.list().length > 0,
    days: await training.fitness(range),
    bests: await training.powerCurve(range),
    records: await training.powerCurve(),
  }));
  const { data } = query;
  return (
    <Screen>
      <SegmentedControl
        label={i18n.t('Period')}
        options={SPANS_IN_MONTHS.map((value) => ({ value, label: wordSpan(value) }))}
        value={months}
        onChange={setMonths}
      />
      {!data && <QueryFallback query={query} />}
      {data?.hasThresholds && <Fitness days={data.days} />}
      {data && (
        <Section>
          <Row
            icon={Gauge}
            title={data.hasThresholds ? i18n.t('Thresholds') : i18n.t('Set your thresholds')}
            subtitle={data.hasThresholds ? undefined : i18n.t('To see time in zones, load and fitness')}
            chevron
            onPress={() => navigation.navigate('Thresholds')}
          />
        </Section>
      )}
      {data && data.records.length > 1 && (
        <PowerCurve
          title={i18n.t('Power curve')}
          label={wordSpan(months)}
          bests={data.bests}
          records={data.records}
        />
      )}
    </Screen>
  );
}

function Fitness({ days }: { days: readonly FitnessDay[] }): ReactElement {
  const format = useFormat();
  const { dark, colors } = useTheme();
  const shareOf = (index: number): number => index / (days.length - 1);
  const pointsOf = (key: 'fitness' | 'fatigue'): ChartLine['points'] =>
    days.map((day, i) => [shareOf(i), day[key]]);
  const lines = [
    {
      name: i18n.t('Fatigue'),
      color: SERIES.cadenceRpm.color[dark ? 'dark' : 'light'],
      width: 1,
      points: pointsOf('fatigue'),
    },
    { name: i18n.t('Fitness'), color: colors.graphic, width: 2.5, points: pointsOf('fitness') },
  ];
  const [fitness, fatigue] = lines.map(({ points }) => Math.round(points[points.length - 1][1])).reverse();
  return (
    <Section
      padded
      footer={i18n.t(
        'Fitness is your training load over six weeks, and fatigue over one. Form is the difference: above 0 you are fresh.',
      )}
    >
      <FigureGrid columns={3}>
        <Figure label={i18n.t('Fitness')} value={format.parts.number(fitness)} />
        <Figure label={i18n.t('Fatigue')} value={format.parts.number(fatigue)} />
        <Figure label={i18n.t('Form')} value={format.parts.number(fitness - fatigue)} />
      </FigureGrid>
      <LinesChart
        label={i18n.t('Fitness and fatigue by day')}
        lines={lines}
        ticks={days.flatMap(({ day }, i) =>
          day.endsWith('-15') ? [{ share: shareOf(i), label: format.monthInitial(utcMsOf(day), 'UTC') }] : [],
        )}
      />
      <LinesKey lines={lines} />
    </Section>
  );
}
