import type { LatLon } from '@bike/core/geo/distance';
import { latestHeadingDeg } from '@bike/core/track/heading';
import type { Track } from '@bike/core/track/track';
import { i18n } from '@bike/messages/i18n';
import { memo, useMemo } from 'react';
import { contentBounds } from '../../map/content-bounds';
import { MapView } from '../../map/MapView';
import { RiderDot } from '../../map/pins';
import { useLiveLine } from '../../map/use-live-line';
import { useSettings } from '../../state/use-settings';
import { useFollowLayers } from '../follow/use-follow-layers';
import { EnlargeButton } from '../trip-detail/EnlargeButton';
import { RecordTools } from './RecordTools';

const RIDER = <RiderDot />;

/** The followed trip underneath, the ride so far on top, and the rider in the middle. Before Start it shows both whole. */
export const RecordMap = memo(function RecordMap({
  track,
  position,
  isLarge,
  onResize,
}: {
  track: Track | null;
  position: LatLon | null;
  isLarge: boolean;
  onResize: (isLarge: boolean) => void;
}) {
  const followed = useFollowLayers();
  const { headingUp } = useSettings();
  const liveLines = useLiveLine(track);
  const lines = useMemo(() => [...followed.lines, ...liveLines], [followed.lines, liveLines]);
  const markers = useMemo(
    () => [...followed.markers, ...(position ? [{ id: 'rider', position, content: RIDER }] : [])],
    [followed.markers, position],
  );
  const around = position ? [{ centre: position, radiusM: 0 }] : [];
  const overview = !track && followed.lines.length > 0 ? contentBounds(followed.lines, around) : null;
  return (
    <MapView
      label={i18n.t('Map of your ride')}
      lines={lines}
      markers={markers}
      follow={overview ? null : position}
      fit={overview}
      headingDeg={headingUp && track ? latestHeadingDeg(track) : undefined}
      controls={track && <EnlargeButton isLarge={isLarge} onChange={onResize} />}
      tools={<RecordTools isRiding={track !== null} />}
    />
  );
});
