import { allowsRecording } from '@bike/logbook/recording/readiness';
import { idleStatus, rideStatus } from '@bike/logbook/recording/status';
import { i18n } from '@bike/messages/i18n';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { keepAwake } from '../../platform/keep-awake';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { FollowPanel } from '../follow/FollowPanel';
import { MapFigures } from '../guidance/MapFigures';
import { NextTurn } from '../guidance/NextTurn';
import { WayToRoute } from '../guidance/WayToRoute';
import { RadarStrip } from '../sensors/RadarStrip';
import { Controls } from './Controls';
import { Dashboard } from './Dashboard';
import { Notices } from './Notices';
import { useShownPage } from './pages/use-shown-page';
import { RecordLayout } from './RecordLayout';
import { RecordMap } from './RecordMap';
import { RidingText } from './RidingText';
import { SavingNotice } from './SavingNotice';
import { StatusBand } from './StatusBand';
import { StopSheet } from './StopSheet';
import { TouchLock } from './TouchLock';
import { useBatterySaving } from './use-battery-saving';
import { useLapToast } from './use-lap-toast';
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

  const isRiding = ride !== null;
  const paging = useShownPage(ride);
  const [isSaving, showMap] = useBatterySaving(isRiding);
  const wantsMap = !isRiding || (paging.page.hasMap && !ride.isIndoor);
  const isMapShown = wantsMap && !isSaving;
  const [isMapLarge, setMapLarge] = useLargeMap(isRiding && isMapShown, paging.page.climb !== undefined);
  const [wantsLock, setWantsLock] = useState(false);
  const isLocked = wantsLock && isFocused && isRiding && ride.state !== 'stopping';
  useLapToast(ride);

  const navigation = useNavigation();
  // A swipe turns a page, and must not leave the screen.
  useLayoutEffect(
    () => navigation.setOptions({ headerShown: !isRiding, gestureEnabled: !isRiding }),
    [navigation, isRiding],
  );

  // A browser stops recording when its screen turns off, so there the setting has no say. So may an indoor ride
  // that has no location updates to keep the app alive.
  const wantsScreenOn =
    useSettings().keepAwake || location === 'in-front-only' || (!!ride?.isIndoor && !isAllowed);
  const staysAwake = wantsScreenOn && isFocused && ride !== null;
  useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake]);

  return (
    <>
      <RecordLayout
        isHeaderless={isRiding}
        hidesControls={isLocked}
        edge={!ride?.isIndoor && <RadarStrip isHeaderless={isRiding} />}
        turn={<NextTurn />}
        map={
          isMapShown ? (
            <RecordMap
              track={ride?.track ?? null}
              position={ride?.lastFix ?? position}
              isLarge={isMapLarge}
              onResize={setMapLarge}
            />
          ) : null
        }
        status={
          <StatusBand
            status={ride ? rideStatus(ride, nowMs) : idleStatus(location, position, nowMs)}
            note={ride?.isDemo ? demoWords?.status : undefined}
            actions={
              isRiding
                ? [
                    { label: i18n.t('Leave Record'), icon: ChevronLeft, onPress: () => navigation.goBack() },
                    { label: i18n.t('Lock the screen'), icon: Lock, onPress: () => setWantsLock(true) },
                  ]
                : undefined
            }
          />
        }
        controls={
          <Controls state={ride?.state} hasGps={location !== 'no-gps'} requestAccess={readiness.request} />
        }
      >
        <Notices ride={ride} permissions={permissions} />
        {wantsMap && isSaving && <SavingNotice onShowMap={showMap} />}
        {!ride && position && <WayToRoute position={position} />}
        {isRefused && !ride ? (
          <FollowPanel />
        ) : ride && isMapLarge ? (
          <RidingText>
            <MapFigures ride={ride} nowMs={nowMs} />
          </RidingText>
        ) : (
          <Dashboard ride={ride} nowMs={nowMs} paging={paging} isMapShown={isMapShown} />
        )}
      </RecordLayout>
      {isLocked && (
        <RidingText>
          <TouchLock onUnlock={() => setWantsLock(false)} />
        </RidingText>
      )}
      {isFocused && ride?.state === 'stopping' && !ride.isRecovered && <StopSheet ride={ride} />}
    </>
  );
}
