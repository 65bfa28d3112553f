import type { SharedRide } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import type { ComponentProps, ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { PagePhotos } from './PagePhotos';

interface PageContentsProps extends ComponentProps<typeof PagePhotos> {
  title: string;
  footer?: string;
  ride: SharedRide;
}

/** What a page shows of one ride besides its line. */
export function PageContents({
  title,
  footer,
  ride: { totals },
  ...photos
}: PageContentsProps): ReactElement {
  const { parts } = useFormat();
  const isTimed = totals.movingS > 0;
  return (
    <Section title={title} footer={footer} padded>
      <FigureGrid>
        <Figure size="small" label={i18n.t('Distance')} value={parts.distance(totals.distanceM)} />
        {isTimed && (
          <Figure size="small" label={i18n.t('Moving time')} value={parts.duration(totals.movingS)} />
        )}
        {totals.elevGainM !== null && (
          <Figure size="small" label={i18n.t('Elevation gain')} value={parts.elevation(totals.elevGainM)} />
        )}
        {isTimed && (
          <Figure
            size="small"
            label={i18n.t('Average speed')}
            value={parts.speed(totals.distanceM / totals.movingS)}
          />
        )}
      </FigureGrid>
      <PagePhotos {...photos} />
    </Section>
  );
}
