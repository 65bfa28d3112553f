import { clamp } from '@bike/core/math/clamp';
import type { FieldId } from '@bike/logbook/dashboard/fields';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDetailsWidth } from '../../ui/MapLayout';
import { useFormat } from '../../ui/use-format';
import { FollowPanel } from '../follow/FollowPanel';
import { useFollowing } from '../follow/use-following';
import { HomewardPanel } from '../guidance/HomewardPanel';
import { useDirections } from '../guidance/use-directions';
import { ClimbPage } from './pages/ClimbPage';
import { FIELD_LOOKS } from './pages/field-looks';
import { FigureCells } from './pages/FigureCells';
import type { Reading } from './pages/FigureCells';
import { Pager } from './pages/Pager';
import { useInstruments } from './pages/use-instruments';
import type { Paging } from './pages/use-shown-page';
import { RidingText } from './RidingText';

/** Under this, as on a phone on its side, a page and a route's panel do not both fit, and the route matters more. */
const TALL_HEIGHT = 480;
/** Under this the route's figures come before its name and buttons, which would push them out of view. */
const ROOMY_HEIGHT = 700;
/** More than these need more height to be read. */
const FEW_FIELDS = 6;
/** What a page takes of the window's height from a map above it. Without one it fills the panel. */
const PAGE_HEIGHTS = {
  underMap: { share: 0.36, least: 226, most: 340 },
  overPanel: { share: 0.22, least: 170, most: 260 },
  fullOverPanel: { share: 0.28, least: 170, most: 300 },
  climb: { share: 0.26, least: 210, most: 300 },
  filling: { share: 0, least: 160, most: 160 },
};

interface DashboardProps {
  ride: LiveRide | null;
  nowMs: number;
  paging: Paging;
  isMapShown: boolean;
}

/** The live figures. */
export function Dashboard({ ride, nowMs, paging, isMapShown }: DashboardProps): ReactElement {
  const { page } = paging;
  const [following, homeward] = [useFollowing(), useDirections('homeward')];
  const format = useFormat();
  const instruments = useInstruments(ride, nowMs);
  const read = (id: FieldId): Reading => ({
    label: FIELD_LOOKS[id].label(),
    value: FIELD_LOOKS[id].value(instruments, format),
  });
  const { height } = useWindowDimensions();
  const isUnderMap = useDetailsWidth() === null && isMapShown;
  const isLed = following !== null || homeward !== null;
  const isAstray = following !== null && (following.phase === 'off-route' || following.isWrongWay);
  // Pages without a map have the room for themselves, unless the rider has left the route.
  const hasPanels = isLed && (isAstray || page.hasMap);
  const figuresLead = height < ROOMY_HEIGHT && following?.phase === 'on-route' && !isAstray;
  const panels = hasPanels && (
    <>
      <FollowPanel figuresLead={figuresLead} isBrief={figuresLead && page.climb !== undefined} />
      <HomewardPanel />
    </>
  );
  const overPanel = page.climb ? 'climb' : page.fields.length > FEW_FIELDS ? 'fullOverPanel' : 'overPanel';
  const { share, least, most } = PAGE_HEIGHTS[!isUnderMap ? 'filling' : !hasPanels ? 'underMap' : overPanel];
  const panelsLead = height < TALL_HEIGHT && isAstray;
  return (
    <RidingText>
      {isLed && !ride ? (
        <FollowPanel />
      ) : (
        <>
          {panelsLead && panels}
          <Pager paging={paging} minHeight={clamp(share * height, least, most)}>
            {page.climb ? (
              <ClimbPage climb={page.climb} speed={read('speed')} />
            ) : (
              <FigureCells readings={page.fields.map(read)} />
            )}
          </Pager>
          {!panelsLead && panels}
        </>
      )}
    </RidingText>
  );
}
