import { allowsRecording } from '@bike/logbook/recording/readiness';
import { idleStatus, rideStatus } from '@bike/logbook/recording/status';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { keepAwake } from '../../platform/keep-awake';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { FollowPanel } from '../follow/FollowPanel';
import { MapFigures } from '../guidance/MapFigures';
import { NextTurn } from '../guidance/NextTurn';
import { WayToRoute } from '../guidance/WayToRoute';
import { Controls } from './Controls';
import { Dashboard } from './Dashboard';
import { Notices } from './Notices';
import { RecordLayout } from './RecordLayout';
import { RecordMap } from './RecordMap';
import { StatusBand } from './StatusBand';
import { StopSheet } from './StopSheet';
import { useLargeMap } from './use-large-map';
import { useLiveRide } from './use-live-ride';
import { useNowMs } from './use-now';
import { usePermissions } from './use-permissions';
import { usePosition } from './use-position';

export function RecordScreen(): ReactElement {
  const { demoWords, readiness } = useLogbook().recording;
  const ride = useLiveRide();
  const nowMs = useNowMs();
  const isFocused = useIsFocused();
  const permissions = usePermissions();
  const location = permissions?.location;
  const isAllowed = location !== undefined && allowsRecording(location);
  const isRefused = location !== undefined && location !== 'unasked' && !isAllowed;
  const position = usePosition(isFocused && !ride && isAllowed);

  const [isMapLarge, setMapLarge] = useLargeMap(ride !== null);

  // A browser stops recording when its screen turns off, so there the setting has no say.
  const wantsScreenOn = useSettings().keepAwake || location === 'in-front-only';
  const staysAwake = wantsScreenOn && isFocused && ride !== null;
  useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake]);

  return (
    <>
      <RecordLayout
        isHeaderless={isMapLarge}
        map={
          <>
            <NextTurn />
            <RecordMap
              track={ride?.track ?? null}
              position={ride?.lastFix ?? position}
              isLarge={isMapLarge}
              onResize={setMapLarge}
            />
          </>
        }
        status={
          <StatusBand
            status={ride ? rideStatus(ride, nowMs) : idleStatus(location, position, nowMs)}
            note={ride?.isDemo ? demoWords?.status : undefined}
          />
        }
        controls={
          <Controls state={ride?.state} hasGps={location !== 'no-gps'} requestAccess={readiness.request} />
        }
      >
        <Notices ride={ride} permissions={permissions} />
        {!ride && position && <WayToRoute position={position} />}
        {isRefused && !ride ? (
          <FollowPanel />
        ) : ride && isMapLarge ? (
          <MapFigures ride={ride} nowMs={nowMs} />
        ) : (
          <Dashboard ride={ride} nowMs={nowMs} />
        )}
      </RecordLayout>
      {isFocused && ride?.state === 'stopping' && !ride.isRecovered && <StopSheet ride={ride} />}
    </>
  );
}
