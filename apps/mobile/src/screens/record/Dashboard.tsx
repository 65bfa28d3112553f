import { elapsedS, shownSpeedMps, signalOf } from '@bike/logbook/recording/live-ride';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Figure, FigureGrid } from '../../ui/Figure';
import { TextScaleLimit } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import { FollowPanel } from '../follow/FollowPanel';
import { useFollowing } from '../follow/use-following';
import { HomewardPanel } from '../guidance/HomewardPanel';
import { useDirections } from '../guidance/use-directions';

/** From this width on, four small figures fit one row with hours on the clock. */
const ONE_ROW_WIDTH = 375;
/** Under this, as on a phone on its side, the largest speed would push the other figures out of view. */
const TALL_HEIGHT = 480;
/** Under this a rider who is being led needs the room for the map. */
const GUIDED_HEIGHT = 900;
const MOST_TEXT_SCALE = 1.3;

interface FiguresProps {
  ride: LiveRide | null;
  nowMs: number;
}

/** The live figures. A rider cannot scroll, so their text, which is large already, grows only a little. */
export function Dashboard(props: FiguresProps): ReactElement {
  return (
    <TextScaleLimit value={MOST_TEXT_SCALE}>
      <Readings {...props} />
    </TextScaleLimit>
  );
}

/** A followed trip's panel takes room from the figures, and all of it before Start. */
function Readings({ ride, nowMs }: FiguresProps): ReactElement {
  const [following, homeward] = [useFollowing(), useDirections('homeward')];
  const isFollowing = following !== null || homeward !== null;
  const fitsOneRow = useLayout().textWidth >= ONE_ROW_WIDTH;
  const { height } = useWindowDimensions();
  const [isLow, isShort] = [height < TALL_HEIGHT, height < GUIDED_HEIGHT];
  if (isFollowing && !ride) return <FollowPanel />;
  const figures = <Figures ride={ride} nowMs={nowMs} inOneRow={(isFollowing || isLow) && fitsOneRow} />;
  // Where not everything fits, being off route matters more than the figures.
  const figuresLead = fitsOneRow && !(isLow && isFollowing);
  return (
    <>
      <Speed
        ride={ride}
        nowMs={nowMs}
        size={(isFollowing && isShort) || (isLow && !(ride && figuresLead)) ? 'large' : 'hero'}
      />
      {figuresLead && figures}
      <FollowPanel />
      <HomewardPanel />
      {!figuresLead && figures}
    </>
  );
}

function Speed({ ride, nowMs, size }: FiguresProps & { size: 'large' | 'hero' }): ReactElement {
  const format = useFormat();
  return (
    <Figure
      label={i18n.t('Speed')}
      size={size}
      align="center"
      value={format.parts.speed(ride ? shownSpeedMps(ride, nowMs) : 0)}
    />
  );
}

function Figures({ ride, nowMs, inOneRow }: FiguresProps & { inOneRow: boolean }): ReactElement {
  const format = useFormat();
  const elevM = ride && signalOf(ride, nowMs) === 'good' ? ride.elevM : null;
  const look = { align: 'center', size: inOneRow ? 'small' : 'regular' } as const;
  return (
    <FigureGrid columns={inOneRow ? 4 : 2}>
      <Figure
        {...look}
        label={i18n.t('Distance')}
        value={format.parts.distance(ride?.distanceM ?? 0, inOneRow ? 1 : 2)}
      />
      <Figure {...look} label={i18n.t('Moving time')} value={format.parts.clock(ride?.movingS ?? 0)} />
      <Figure
        {...look}
        label={i18n.t('Elevation')}
        value={elevM === null ? null : format.parts.elevation(elevM)}
      />
      <Figure
        {...look}
        label={i18n.t('Elapsed time')}
        value={format.parts.clock(ride ? elapsedS(ride, nowMs) : 0)}
      />
    </FigureGrid>
  );
}
