import type { Figures } from '@bike/core/track/ride';
import { textOf, type Parts } from '@bike/core/units/number-format';
import type { RepairPlan } from '@bike/logbook/repair/plans';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import type { Format } from '../../ui/use-format';

const figureLooks = (): readonly {
  label: string;
  needsTimes?: true;
  write: (figures: Figures, format: Format) => Parts;
}[] => [
  { label: i18n.t('Distance'), write: ({ distanceM }, format) => format.parts.distance(distanceM) },
  {
    label: i18n.t('Moving time'),
    needsTimes: true,
    write: ({ movingS }, format) => format.parts.clock(movingS),
  },
  {
    label: i18n.t('Average speed'),
    needsTimes: true,
    write: ({ avgSpeedMps }, format) => format.parts.speed(avgSpeedMps),
  },
  {
    label: i18n.t('Max speed'),
    needsTimes: true,
    write: ({ maxSpeedMps }, format) => format.parts.speed(maxSpeedMps),
  },
  {
    label: i18n.t('Total time'),
    needsTimes: true,
    write: ({ totalS }, format) => format.parts.clock(totalS),
  },
  { label: i18n.t('Elevation gain'), write: ({ elevGainM }, format) => format.parts.elevation(elevGainM) },
];

/** The figures of each trip that a plan would make. Without a plan they are the ones from `before`. */
export function NewFigures({ before, plan }: { before?: Figures; plan: RepairPlan | null }): ReactElement {
  if (!plan) return <>{before && <FigureSection title={i18n.t('Nothing changed yet')} figures={before} />}</>;
  const { results, originals, mediaLeftBehind } = plan;
  const isSplit = results.length > 1;
  const kept = i18n.t(
    '{count, plural, one {The original goes} other {The originals go}} to Recently deleted, so this can be undone.',
    { count: originals.length },
  );
  const footer =
    mediaLeftBehind > 0
      ? i18n.t(
          '{kept} It takes {count, plural, one {# photo or video} other {# photos and videos}} from the removed part with it.',
          { kept, count: mediaLeftBehind },
        )
      : kept;
  return (
    <>
      {results.map(({ figures }, i) => (
        <FigureSection
          key={i}
          title={isSplit ? [i18n.t('First trip'), i18n.t('Second trip')][i] : i18n.t('New figures')}
          figures={figures}
          before={isSplit ? undefined : before}
          footer={i === results.length - 1 ? footer : undefined}
        />
      ))}
    </>
  );
}

interface FigureSectionProps {
  readonly title: string;
  readonly figures: Figures;
  readonly before?: Figures;
  readonly footer?: string;
}

function FigureSection({ title, figures, before, footer }: FigureSectionProps): ReactElement {
  const format = useFormat();
  return (
    <Section title={title} footer={footer} padded>
      <FigureGrid>
        {figureLooks()
          .filter(({ needsTimes }) => !needsTimes || figures.totalS > 0)
          .map(({ label, write }) => {
            const value = write(figures, format);
            const old = before && textOf(write(before, format));
            const note = old && (old === textOf(value) ? i18n.t('unchanged') : i18n.t('was {old}', { old }));
            return <Figure key={label} size="small" {...{ label, value, note }} />;
          })}
      </FigureGrid>
    </Section>
  );
}
