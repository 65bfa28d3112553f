import type { PowerBest } from '@bike/core/training/power-bests';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { LinesChart, LinesKey } from '../../charts/LinesChart';
import type { ChartLine } from '../../charts/LinesChart';
import { SERIES } from '../../charts/series';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

const NAMED_S = [5, 60, 300, 1200, 3600];

interface PowerCurveProps {
  readonly title: string;
  /** What `bests` are of. */
  readonly label: string;
  readonly bests: readonly PowerBest[];
  /** Of all time. */
  readonly records: readonly PowerBest[];
}

/** Best power against duration, on a logarithmic axis, over the rider's records. */
export function PowerCurve({ title, label, bests, records }: PowerCurveProps): ReactElement {
  const format = useFormat();
  const { dark, colors } = useTheme();
  const durationsS = [...bests, ...records].map(({ durationS }) => durationS);
  const [shortestS, longestS] = [Math.min(...durationsS), Math.max(...durationsS)];
  const shareOf = (durationS: number): number =>
    Math.log(durationS / shortestS) / Math.log(longestS / shortestS) || 0;
  const pointsOf = (all: readonly PowerBest[]): ChartLine['points'] =>
    all.map(({ durationS, powerW }) => [shareOf(durationS), powerW]);
  const lines = [
    { name: i18n.t('Best ever'), color: colors.muted, width: 1.5, points: pointsOf(records) },
    { name: label, color: SERIES.powerW.color[dark ? 'dark' : 'light'], width: 2.5, points: pointsOf(bests) },
  ].filter(({ points }) => points.length > 0);
  const namedS = NAMED_S.filter((durationS) => durationsS.includes(durationS));
  const [ownW, recordW] = [bests, records].map(
    (all) => new Map(all.map((best) => [best.durationS, best.powerW])),
  );

  function noteOf(durationS: number): string | undefined {
    const record = recordW.get(durationS);
    if (record === undefined) return undefined;
    return Math.round(record) === Math.round(ownW.get(durationS) ?? NaN)
      ? i18n.t('Best ever')
      : i18n.t('Best {power}', { power: SERIES.powerW.write(record, format) });
  }

  return (
    <Section padded title={title}>
      <LinesChart
        label={i18n.t('Power curve')}
        lines={lines}
        ticks={namedS.map((durationS) => ({ share: shareOf(durationS), label: format.duration(durationS) }))}
      />
      <LinesKey lines={lines} />
      <FigureGrid columns={3}>
        {namedS.map((durationS) => (
          <Figure
            key={durationS}
            size="small"
            label={format.duration(durationS)}
            value={[{ number: format.number(ownW.get(durationS)), unit: i18n.t('W') }]}
            note={noteOf(durationS)}
          />
        ))}
      </FigureGrid>
    </Section>
  );
}
