import type { Totals } from '@bike/core/records/summary';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';

export function PeriodTotals({
  period: { span, summary, previous },
}: {
  period: PeriodReport;
}): ReactElement {
  const format = useFormat();

  function figure(label: string, total: keyof Totals, show: (value: number | null) => string): ReactElement {
    const change = previous && (summary[total] ?? 0) - (previous[total] ?? 0);
    return (
      <Figure
        label={label}
        value={show(summary[total])}
        note={change === null ? undefined : changeNote(change, show)}
      />
    );
  }

  return (
    <Section padded footer={previous ? `Changes are from the whole ${span} before.` : undefined}>
      <FigureGrid>
        {figure('Distance', 'distanceM', format.distance)}
        {figure('Trips', 'trips', format.number)}
        {figure('Moving time', 'movingS', format.duration)}
        {figure('Elevation gain', 'elevGainM', format.elevation)}
      </FigureGrid>
    </Section>
  );
}

function changeNote(change: number, show: (value: number) => string): string {
  const amount = show(Math.abs(change));
  return amount === show(0) ? 'No change' : `${change > 0 ? '+' : '−'}${amount}`;
}
