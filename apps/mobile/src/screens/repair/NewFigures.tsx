import type { Figures } from '@bike/core/track/ride';
import type { RepairPlan } from '@bike/logbook/repair/plans';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import type { Format } from '../../ui/use-format';
import { countMedia } from '../media/wording';

const FIGURES: readonly {
  label: string;
  needsTimes?: true;
  write: (figures: Figures, format: Format) => string;
}[] = [
  { label: 'Distance', write: ({ distanceM }, format) => format.distance(distanceM) },
  { label: 'Moving time', needsTimes: true, write: ({ movingS }, format) => format.clock(movingS) },
  { label: 'Average speed', needsTimes: true, write: ({ avgSpeedMps }, format) => format.speed(avgSpeedMps) },
  { label: 'Max speed', needsTimes: true, write: ({ maxSpeedMps }, format) => format.speed(maxSpeedMps) },
  { label: 'Total time', needsTimes: true, write: ({ totalS }, format) => format.clock(totalS) },
  { label: 'Elevation gain', write: ({ elevGainM }, format) => format.elevation(elevGainM) },
];

/** The figures of each trip that a plan would make. Without a plan they are the ones from `before`. */
export function NewFigures({ before, plan }: { before?: Figures; plan: RepairPlan | null }): ReactElement {
  const format = useFormat();
  if (!plan) return <>{before && <FigureSection title="Nothing changed yet" figures={before} />}</>;
  const { results, originals, mediaLeftBehind } = plan;
  const isSplit = results.length > 1;
  const kept = `The ${originals.length > 1 ? 'originals go' : 'original goes'} to Recently deleted, so this can be undone.`;
  const media = countMedia(mediaLeftBehind, format);
  const footer = mediaLeftBehind > 0 ? `${kept} It takes ${media} from the removed part with it.` : kept;
  return (
    <>
      {results.map(({ figures }, i) => (
        <FigureSection
          key={i}
          title={isSplit ? ['First trip', 'Second trip'][i] : 'New figures'}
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
        {FIGURES.filter(({ needsTimes }) => !needsTimes || figures.totalS > 0).map(({ label, write }) => {
          const value = write(figures, format);
          const old = before && write(before, format);
          const note = old && (old === value ? 'unchanged' : `was ${old}`);
          return <Figure key={label} size="small" {...{ label, value, note }} />;
        })}
      </FigureGrid>
    </Section>
  );
}
