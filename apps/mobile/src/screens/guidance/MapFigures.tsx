import { shownSpeedMps } from '@bike/logbook/recording/live-ride';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { useFollowing } from '../follow/use-following';
import { phaseOf } from '../follow/wording';
import { Arrival } from './Arrival';
import { useToGo } from './use-to-go';

/** The one row of figures that stays under a large map. */
export function MapFigures({ ride, nowMs }: { ride: LiveRide; nowMs: number }): ReactElement {
  const format = useFormat();
  const [progress, following] = [useToGo(), useFollowing()];
  const phase =
    following && (following.phase !== 'on-route' || following.isWrongWay) ? phaseOf(following, format) : null;
  return (
    <>
      {phase && (
        <Text variant="headline" color={phase.ink}>
          {phase.text}
        </Text>
      )}
      <FigureGrid columns={3}>
        <Figure label={i18n.t('Speed')} size="small" value={format.parts.speed(shownSpeedMps(ride, nowMs))} />
        {progress ? (
          <Figure label={i18n.t('To go')} size="small" value={format.parts.distance(progress.remainingM)} />
        ) : (
          <Figure label={i18n.t('Distance')} size="small" value={format.parts.distance(ride.distanceM)} />
        )}
        {progress ? (
          <Arrival progress={progress} />
        ) : (
          <Figure label={i18n.t('Moving time')} size="small" value={format.parts.clock(ride.movingS)} />
        )}
      </FigureGrid>
    </>
  );
}
