import type { Trip } from '@bike/logbook/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { clustered } from '../../map/cluster';
import type { MarkerSource } from '../../map/model';
import { useFormat } from '../../ui/use-format';
import { MediaPin, PIN_SIDE } from './MediaPin';
import { useTripMedia } from './queries';
import { countOf, labelOf } from './wording';

const CROWDED_WITHIN_PT = PIN_SIDE * 1.4;

/** Thumbnail pins. A press on a cluster zooms in, and opens the viewer when no zoom would part it. */
export function useMediaMarkers({ id: tripId, timeZone }: Trip): MarkerSource {
  const navigation = useNavigation();
  const format = useFormat();
  const { data: items } = useTripMedia(tripId);
  return useMemo(
    () =>
      clustered(items ?? [], CROWDED_WITHIN_PT, (members, zoomToSplit) => ({
        label: `${members.length === 1 ? labelOf(members[0], timeZone, format) : countOf(members, format)}, on the map`,
        content: <MediaPin item={members[0]} count={members.length} />,
        anchor: 'bottom',
        ...(zoomToSplit === null
          ? { onPress: () => navigation.navigate('MediaViewer', { tripId, mediaId: members[0].id }) }
          : { zoomOnPress: zoomToSplit }),
      })),
    [format, items, navigation, timeZone, tripId],
  );
}
