import type { Profile } from '@bike/core/digest/profile';
import { findClimbs } from '@bike/core/terrain/climbs';
import { GUIDES_TOPIC } from '@bike/logbook/routes/stored-guide';
import type { Trip } from '@bike/logbook/trips/trip';
import { WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { wordTurn } from '@bike/messages/turns';
import { turnOfCoursePoint } from '@bike/routing/cues/course-points';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { signsWin, TURN_ICONS } from '../guidance/turn-look';
import { wordCategory, wordSlope } from '../segments/wording';
import { ShortList } from './ShortList';
import { Surfaces } from './Surfaces';

/** What lies ahead on a route: surfaces, climbs, waypoints and turns. */
export function RouteSections({ trip, profile }: { trip: Trip; profile: Profile }): ReactElement {
  const { routes, maps } = useLogbook();
  const format = useFormat();
  const restingAreas = useSyncExternalStore(
    maps.subscribe,
    () => maps.areas().filter(({ activity }) => !activity).length,
  );
  const { data: guide } = useLogbookQuery({
    key: ['route-guide', trip.id, restingAreas],
    topics: [GUIDES_TOPIC],
    read: () => routes.guide(trip.id, { mayFetch: false }),
    keepPrevious: true,
  });
  const find = useAction(async () => {
    if (!(await routes.guide(trip.id, { mayFetch: true })).isWhole)
      throw new WordedError(i18n.t('A part of the map could not be fetched. Try again with a connection.'));
  });
  return (
    <>
      {guide?.isWhole ? (
        <Section padded title={i18n.t('Surfaces')}>
          <Surfaces sections={guide.sections} distanceM={trip.distanceM} />
        </Section>
      ) : (
        <Section>
          <Row
            icon={Signpost}
            title={i18n.t('Find turns and surfaces')}
            subtitle={i18n.t('Reads the map along the route')}
            busy={!guide || find.isBusy}
            onPress={find.run}
          />
        </Section>
      )}
      <ShortList
        title={i18n.t('Climbs')}
        rows={findClimbs(profile).map(({ fromM, lengthM, gainM, gradient }) => ({
          icon: TrendingUp,
          title: wordSlope({ lengthM, gradient }, format),
          value: wordCategory({ lengthM, gradient }) ?? undefined,
          subtitle: i18n.t('{gain} up, from {distance}', {
            gain: format.elevation(gainM),
            distance: format.distance(fromM),
          }),
        }))}
      />
      <ShortList
        title={i18n.t('Waypoints')}
        rows={trip.waypoints
          .filter((waypoint) => !turnOfCoursePoint(waypoint))
          .map(({ name, kind, note }) => ({
            icon: MapPin,
            title: name || kind || i18n.t('Waypoint'),
            subtitle: note && note !== name ? note : undefined,
            subtitleLines: 3,
          }))}
      />
      <ShortList
        title={i18n.t('Cue sheet')}
        footer={signsWin()}
        rows={(guide?.cues ?? []).map((cue) => ({
          icon: TURN_ICONS[cue.kind],
          title: wordTurn(cue),
          value: format.shortDistance(cue.atM),
        }))}
      />
    </>
  );
}
