import { wrapLon } from '@bike/core/geo/distance';
import type { Tour } from '@bike/logbook/tours/tour';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clustered } from '../../map/cluster';
import { MapView } from '../../map/MapView';
import type { Path } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import { useFollowedLineStyle, useLineStyle } from '../../map/use-line-style';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Text } from '../../ui/Text';
import { radius, useTheme } from '../../ui/theme';
import { MEDIA_PIN_HEADROOM_PT, useMediaMarkers } from '../media/use-media-markers';
import { useTourShots } from './use-tour';

const DISC_PT = 28;

export const isMapped = ({ hasPlaces, isIndoor }: Tour['rides'][number]): boolean => hasPlaces && !isIndoor;

/** What was ridden over what was planned, with the photos, and each stage's number where it ends. */
export function TourMap({ tour }: { tour: Tour }): ReactElement {
  const { name, rides, routes } = tour;
  const navigation = useNavigation();
  const [ridden, planned] = [useLineStyle(), useFollowedLineStyle()];
  const [rideIds, routeIds] = [rides, routes].map((stages) => stages.filter(isMapped).map(({ id }) => id));
  // A trip's track never changes, so no topic makes these stale.
  const { data } = useLogbookQuery({
    key: ['tour-lines', rideIds, routeIds],
    topics: [],
    keepPrevious: true,
    async read({ digests }) {
      const byId: Record<string, Path[]> = {};
      for (const id of [...rideIds, ...routeIds]) byId[id] = exactPathsOf((await digests.get(id)).line);
      return { byId, ridden: rideIds.flatMap((id) => byId[id]), planned: routeIds.flatMap((id) => byId[id]) };
    },
  });
  const lines = useMemo(
    () =>
      data && [
        { id: 'planned', ...(data.ridden.length > 0 ? planned : ridden), paths: data.planned },
        { id: 'ridden', ...ridden, paths: data.ridden },
      ],
    [data, planned, ridden],
  );
  const stages = rides.length > 0 ? rides : routes;
  const ends = useMemo(() => {
    const placed = stages.flatMap(({ id, name: stage }, index) => {
      const end = data?.byId[id]?.at(-1)?.at(-1);
      return end ? [{ id, stage, number: index + 1, lat: end[1], lon: wrapLon(end[0]) }] : [];
    });
    // Day rides from one base all end at its door.
    return clustered(placed, DISC_PT, ([{ id, stage, number }, ...others], zoomToSplit) => ({
      label: i18n.t('End of stage {number}, {stage}', { number, stage }),
      content: <StageNumber number={number} more={others.length} />,
      onPress: () => navigation.navigate('TripDetail', { tripId: id }),
      zoomOnPress: zoomToSplit ?? undefined,
    }));
  }, [data, navigation, stages]);
  const shots = useTourShots(tour.id);
  const photos = useMediaMarkers(useMemo(() => shots?.filter(({ trip }) => isMapped(trip)), [shots]));
  return (
    <MapView
      label={i18n.t('Map of {name}', { name })}
      lines={lines}
      markers={[photos, ends]}
      headroomPt={shots?.length ? MEDIA_PIN_HEADROOM_PT : 0}
    />
  );
}

export function StageNumber({ number, more = 0 }: { number: number; more?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.text, borderColor: colors.surface }]}>
      <Text variant="caption" weight="700" maxFontSizeMultiplier={1} style={{ color: colors.surface }}>
        {more > 0 ? `${number} +${more}` : number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: DISC_PT,
    height: DISC_PT,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
