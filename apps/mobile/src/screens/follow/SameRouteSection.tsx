import { isPodium } from '@bike/core/segments/habit';
import type { RouteRide, SameRoute } from '@bike/logbook/follow/same-route';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import Ghost from 'lucide-react-native/icons/ghost';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { wordTrend } from '../segments/wording';
import { useStartFollowing } from './use-start-following';
import { ordinal, summaryOf } from './wording';

const FIRST_SHOWN = 3;
/** A daily commute has thousands of rides, so they come a page at a time. */
const PAGE = 25;

export function SameRouteSection({ trip }: { trip: Trip }): ReactElement | null {
  const { data } = useLogbookQuery({
    key: ['same-route', trip.id],
    topics: ['trips'],
    read: ({ follow }) => follow.sameRoute(trip.id),
  });
  return data ? <Ranking route={data} /> : null;
}

function Ranking({ route }: { route: SameRoute }): ReactElement {
  const format = useFormat();
  const race = useStartFollowing();
  const [count, setCount] = useState(FIRST_SHOWN);
  const { rides, rank, habit } = route;
  const [best] = rides;
  const shown = rides
    .map((ride, i) => ({ ride, place: i + 1 }))
    .filter(({ place }) => place <= count || place === rank);
  return (
    <Section title={i18n.t('Same route')}>
      <Row icon={isPodium(rank, rides.length) ? Trophy : Repeat} title={summaryOf(route)} />
      {habit && (
        <Row
          icon={Timer}
          title={i18n.t('Usual time')}
          subtitle={wordTrend(habit, format)}
          value={format.clock(habit.usualS)}
        />
      )}
      <Row
        icon={Ghost}
        tone="accent"
        title={i18n.t('Race your best')}
        value={format.clock(best.movingS)}
        busy={race.isBusy}
        onPress={() => race.run(best.id)}
      />
      {shown.map(({ ride, place }) => (
        <RideRow key={ride.id} ride={ride} place={place} isThisTrip={place === rank} />
      ))}
      {shown.length < rides.length && (
        <Row tone="accent" title={i18n.t('Show more rides')} onPress={() => setCount(count + PAGE)} />
      )}
    </Section>
  );
}

function RideRow({
  ride,
  place,
  isThisTrip,
}: {
  ride: RouteRide;
  place: number;
  isThisTrip: boolean;
}): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  function open(): void {
    // A phone still takes taps here while the next screen slides in.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('TripDetail', { tripId: ride.id }));
  }
  return (
    <Row
      title={isThisTrip ? i18n.t('This ride') : format.date(ride.startedAtMs, ride.timeZone)}
      subtitle={[
        ordinal(place),
        format.speed(ride.avgSpeedMps),
        ride.isComparedInPart && i18n.t('compared in part'),
      ]
        .filter(Boolean)
        .join(' · ')}
      value={format.clock(ride.movingS)}
      chevron={!isThisTrip}
      onPress={isThisTrip ? undefined : open}
    />
  );
}
