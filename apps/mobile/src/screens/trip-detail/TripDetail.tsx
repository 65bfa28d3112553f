import type { Digest } from '@bike/core/digest/digest';
import type { DistanceRange } from '@bike/core/track/track';
import { hasDistance } from '@bike/logbook/trips/too-short';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useSettings } from '../../state/use-settings';
import { Banner } from '../../ui/Banner';
import { MapLayout, useRoomUnderMap } from '../../ui/MapLayout';
import { useLayout } from '../../ui/use-layout';
import { BestFact } from '../facts/BestFact';
import { FollowButton } from '../follow/FollowButton';
import { SameRouteSection } from '../follow/SameRouteSection';
import { MediaStrip } from '../media/MediaStrip';
import { TripMapSection } from '../offline-maps/TripMapSection';
import { RideGains } from '../overview/RideGains';
import { useRestoreTrip } from '../recently-deleted/use-restore-trip';
import { RepairHint } from '../repair/RepairHint';
import { RouteSections } from '../routes/RouteSections';
import { RideSegments } from '../segments/RideSegments';
import { SendToApp } from '../share/SendToApp';
import { RideTraining } from '../training/RideTraining';
import { Actions } from './Actions';
import { Charts } from './Charts';
import { DriveNotice } from './DriveNotice';
import { EnlargeButton } from './EnlargeButton';
import { Figures } from './Figures';
import { Labels } from './Labels';
import { Laps } from './Laps';
import { PlaybackBar } from './PlaybackBar';
import { createPlayhead } from './playhead';
import { Splits } from './Splits';
import { TimeCharts } from './TimeCharts';
import { Title } from './Title';
import { TripMap } from './TripMap';

const MAP_SHARES = { enlarged: 0.64, besideLargeText: 0.28 };

interface TripDetailProps {
  trip: Trip;
  digest: Digest;
  /** It has just been saved. */
  isNew?: boolean;
}

export function TripDetail({ trip, digest, isNew }: TripDetailProps): ReactElement {
  const playhead = useMemo(() => createPlayhead(digest), [digest]);
  const { units } = useSettings();
  const [isMapLarge, setMapLarge] = useState(false);
  const [zoom, setZoom] = useState<DistanceRange | null>(null);
  const { cramped } = useLayout();
  const areChartsWide = useRoomUnderMap() && trip.hasPlaces && !isMapLarge;
  const isKept = trip.deletedAtMs === null;
  // What lies below the first screenful is drawn after it.
  const isSettled = useDeferredValue(true, false);
  const offlineMap = isKept && !trip.isIndoor && trip.hasPlaces && (
    <TripMapSection name={trip.name} line={digest.line} />
  );
  const sendToApp = isKept && trip.kind === 'ride' && <SendToApp trip={trip} />;
  const isSendFirst = isNew && trip.inTotals;
  const charts = hasDistance(trip) ? (
    <Charts trip={trip} profile={digest.profile} playhead={playhead} zoom={zoom} onZoom={setZoom} />
  ) : (
    <TimeCharts trip={trip} />
  );

  return (
    <MapLayout
      collapses
      underMap={areChartsWide && charts}
      mapShare={isMapLarge ? MAP_SHARES.enlarged : cramped ? MAP_SHARES.besideLargeText : undefined}
      map={
        trip.hasPlaces ? (
          <TripMap
            trip={trip}
            digest={digest}
            playhead={playhead}
            zoom={zoom}
            controls={<EnlargeButton isLarge={isMapLarge} onChange={setMapLarge} />}
          />
        ) : null
      }
      footer={trip.hasPlaces && <PlaybackBar profile={digest.profile} playhead={playhead} />}
    >
      <Title trip={trip} />
      {isNew && <BestFact tripId={trip.id} />}
      {isKept ? <RepairHint trip={trip} /> : <DeletedBanner trip={trip} />}
      {isKept && <DriveNotice trip={trip} />}
      <Figures trip={trip} stops={digest.stops} />
      {isSendFirst && sendToApp}
      {isKept && trip.hasPlaces && !trip.isIndoor && <FollowButton trip={trip} />}
      {isSettled && (
        <>
          {trip.kind === 'route' && offlineMap}
          {isKept && <MediaStrip trip={trip} />}
          {!areChartsWide && charts}
          {isKept && <Labels trip={trip} />}
          {trip.kind === 'ride' && (
            <>
              {trip.hasPlaces && <RideSegments tripId={trip.id} />}
              <RideTraining tripId={trip.id} />
            </>
          )}
          {trip.laps.length > 1 && <Laps trip={trip} />}
          {trip.kind === 'route' ? (
            <RouteSections trip={trip} profile={digest.profile} />
          ) : (
            <Splits splits={digest.splits[units]} />
          )}
          {isKept && (
            <>
              {!trip.isIndoor && <SameRouteSection trip={trip} />}
              <RideGains trip={trip} />
              {trip.kind !== 'route' && offlineMap}

              {!isSendFirst && sendToApp}
              <Actions trip={trip} />
            </>
          )}
        </>
      )}
    </MapLayout>
  );
}

export function DeletedBanner({ trip }: { trip: Trip }): ReactElement {
  const restore = useRestoreTrip();
  return (
    <Banner
      tone="warning"
      title={i18n.t('This trip is in Recently deleted')}
      action={{ label: i18n.t('Restore'), onPress: () => restore.run(trip), busy: restore.isBusy }}
    />
  );
}
