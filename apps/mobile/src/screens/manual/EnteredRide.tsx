import { hasDistance } from '@bike/logbook/trips/too-short';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { MediaStrip } from '../media/MediaStrip';
import { RepairHint } from '../repair/RepairHint';
import { Actions } from '../trip-detail/Actions';
import { DeletedBanner } from '../trip-detail/TripDetail';
import { Labels } from '../trip-detail/Labels';
import { Title } from '../trip-detail/Title';

/** Trip Detail for a ride entered by hand: only what the rider said, since its charts would be made up. */
export function EnteredRide({ trip }: { trip: Trip }): ReactElement {
  const { parts } = useFormat();
  const isKept = trip.deletedAtMs === null;
  return (
    <Screen>
      <Title trip={trip} />
      {isKept ? <RepairHint trip={trip} /> : <DeletedBanner trip={trip} />}
      <Section padded footer={i18n.t('Entered by hand')}>
        <FigureGrid>
          <Figure
            label={i18n.t('Distance')}
            value={parts.distance(hasDistance(trip) ? trip.distanceM : null)}
          />
          <Figure label={i18n.t('Moving time')} value={parts.clock(trip.movingS)} />
          <Figure
            size="small"
            label={i18n.t('Average speed')}
            value={parts.speed(trip.avgSpeedMps || null)}
          />
          <Figure size="small" label={i18n.t('Elevation gain')} value={parts.elevation(trip.elevGainM)} />
        </FigureGrid>
      </Section>
      {isKept && (
        <>
          <MediaStrip trip={trip} />
          <Labels trip={trip} />
          <Actions trip={trip} />
        </>
      )}
    </Screen>
  );
}
