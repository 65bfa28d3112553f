import type { Digest } from '@bike/core/digest/digest';
import { lineBetween, positionAlong } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import { shadingOf } from '@bike/core/digest/shading';
import { boundsOf } from '@bike/core/geo/bounds';
import type { LatLon } from '@bike/core/geo/distance';
import type { DistanceRange } from '@bike/core/track/track';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapColors } from '../../map/colors';
import { MapView } from '../../map/MapView';
import type { Camera, MovingMarker } from '../../map/model';
import { endMarkers, RiderDot } from '../../map/pins';
import { metresPerPoint } from '../../map/projection';
import { waypointMarkers } from '../../map/waypoint-markers';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { PassingPhoto } from '../media/PassingPhoto';
import { useTripMedia } from '../media/queries';
import { MEDIA_PIN_HEADROOM_PT, useMediaMarkers } from '../media/use-media-markers';
import { Legend } from './Legend';
import { MapOptions } from './MapOptions';
import type { Colouring } from './MapOptions';
import { pauseMarkers } from './pause-markers';
import type { Playhead } from './playhead';
import { usePlayhead } from './use-playhead';
import { useRouteLines } from './use-route-lines';

interface TripMapProps {
  readonly trip: Trip;
  readonly digest: Digest;
  readonly playhead: Playhead;
  /** The stretch that the charts are zoomed in on. */
  readonly zoom: DistanceRange | null;
  readonly controls: ReactNode;
}

/** The full track is read only once the digest's line would be off by this much on screen. */
const VISIBLE_ERROR_PT = 1.5;

export function TripMap({ trip, digest, playhead, zoom, controls }: TripMapProps): ReactElement {
  const format = useFormat();
  const [colouring, setColouring] = useState<Colouring>('plain');
  const { line, onCameraSettled } = useLineForZoom(trip.id, digest.line);
  const { speedShades, gradientShades } = useMapColors();
  const shades = colouring === 'gradient' ? gradientShades : speedShades;
  const shading = useMemo(
    () => (colouring === 'plain' ? null : shadingOf(digest.profile, colouring)),
    [digest, colouring],
  );
  const lines = useRouteLines(line, shading, shades, zoom);
  const fit = useMemo(
    () => boundsOf(zoom ? lineBetween(digest.line, zoom.fromM, zoom.toM) : digest.line),
    [digest, zoom],
  );
  const { data: items } = useTripMedia(trip.id);
  const hasMedia = Boolean(items?.length);
  const moving = useMemo(() => movingDot(playhead, line), [playhead, line]);
  const pauses = useMemo(
    () => pauseMarkers(digest.stops, format, (stop) => playhead.scrubTo(stop.distanceM), hasMedia),
    [digest, format, playhead, hasMedia],
  );
  const waypoints = useMemo(() => waypointMarkers(trip.waypoints), [trip.waypoints]);
  const media = useMediaMarkers(useMemo(() => items?.map((item) => ({ item, trip })), [items, trip]));
  const write = (value: number): string =>
    colouring === 'gradient' ? format.percent(value) : format.speed(value, 0);

  return (
    <>
      <MapView
        label={i18n.t('Map of {name}', { name: trip.name })}
        {...{ lines, fit, moving, onCameraSettled }}
        markers={[waypoints, pauses, ...endMarkers(lines[0].paths), media]}
        legend={shading && <Legend shades={shades} low={write(shading.low)} high={write(shading.high)} />}
        subject={zoom}
        headroomPt={hasMedia ? MEDIA_PIN_HEADROOM_PT : 0}
        controls={
          <>
            <MapOptions profile={digest.profile} colouring={colouring} onColouring={setColouring} />
            {controls}
          </>
        }
      />
      <View style={[styles.photo, shading && styles.belowLegend]}>
        <PhotoAtPlayhead trip={trip} playhead={playhead} dot={moving} />
      </View>
    </>
  );
}

function useLineForZoom(
  tripId: string,
  coarse: RouteLine,
): { line: RouteLine; onCameraSettled: (camera: Camera) => void } {
  const [wantsDetail, setWantsDetail] = useState(false);
  const fine = useLogbookQuery({
    key: ['fine-line', tripId],
    topics: [],
    read: ({ digests }) => digests.fineLine(tripId),
    enabled: wantsDetail,
  });
  return {
    line: fine.data ?? coarse,
    onCameraSettled(camera) {
      if (coarse.errorM > VISIBLE_ERROR_PT * metresPerPoint(camera)) setWantsDetail(true);
    },
  };
}

function movingDot(playhead: Playhead, line: RouteLine): MovingMarker {
  let last: { distanceM?: number; position: LatLon | null } = { position: null };
  return {
    content: <RiderDot />,
    subscribe: playhead.subscribe,
    getPosition() {
      const distanceM = playhead.current().moment?.distanceM;
      if (distanceM !== last.distanceM) {
        last = { distanceM, position: distanceM === undefined ? null : positionAlong(line, distanceM) };
      }
      return last.position;
    },
  };
}

function PhotoAtPlayhead({
  trip,
  playhead,
  dot,
}: Pick<TripMapProps, 'trip' | 'playhead'> & { dot: MovingMarker }): ReactElement {
  const moment = usePlayhead(playhead, (state) => (state.isPlaying ? state.moment : null));
  return (
    <PassingPhoto
      trip={trip}
      timeMs={moment && trip.startedAtMs + moment.elapsedS * 1000}
      position={moment && dot.getPosition()}
    />
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', top: space.md, left: space.md, pointerEvents: 'none' },
  belowLegend: { top: 52 },
});
