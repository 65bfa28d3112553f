import { rangeLabel } from '@bike/core/calendar/range-label';
import type { Totals } from '@bike/core/records/summary';
import { textOf, type Parts } from '@bike/core/units/number-format';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';

export function PeriodTotals({
  period: { span, summary, previous, from, to, today },
}: {
  period: PeriodReport;
}): ReactElement {
  const format = useFormat();

  function figure(label: string, total: keyof Totals, show: (value: number | null) => Parts): ReactElement {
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
    <Section
      padded
      footer={
        previous
          ? i18n.t(
              '{span, select, week {Compared with the same point of last week.} month {Compared with the same point of last month.} year {Compared with the same point of last year.} other {Compared with {days}.}}',
              { span: from <= today && today <= to ? span : 'whole', days: rangeLabel(previous, format) },
            )
          : undefined
      }
    >
      <FigureGrid>
        {figure(i18n.t('Distance'), 'distanceM', format.parts.distance)}
        {figure(i18n.t('Trips'), 'trips', format.parts.number)}
        {figure(i18n.t('Moving time'), 'movingS', format.parts.duration)}
        {figure(i18n.t('Elevation gain'), 'elevGainM', format.parts.elevation)}
      </FigureGrid>
    </Section>
  );
}

export function IndoorTotals({ totals }: { totals: Totals }): ReactElement {
  const format = useFormat();
  return (
    <Section padded title={i18n.t('Indoor')}>
      <FigureGrid columns={3}>
        <Figure size="small" label={i18n.t('Rides')} value={format.parts.number(totals.trips)} />
        <Figure size="small" label={i18n.t('Time')} value={format.parts.duration(totals.movingS)} />
        <Figure
          size="small"
          label={i18n.t('Distance')}
          value={format.parts.distance(totals.distanceM || null)}
        />
      </FigureGrid>
    </Section>
  );
}

function changeNote(change: number, show: (value: number) => Parts): string {
  const amount = textOf(show(Math.abs(change)));
  return amount === textOf(show(0)) ? i18n.t('No change') : `${change > 0 ? '+' : '−'}${amount}`;
}
