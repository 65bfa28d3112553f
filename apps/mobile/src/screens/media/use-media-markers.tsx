import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { clustered } from '../../map/cluster';
import type { MarkerSource } from '../../map/model';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useFormat } from '../../ui/use-format';
import { MediaPin, PIN_SIDE } from './MediaPin';
import { LIBRARY_TOPIC, useTripMedia } from './queries';
import { countOf, labelOf } from './wording';

/** Thumbnail pins. A press on a cluster zooms in, and opens the viewer when no zoom would part it. */
export function useMediaMarkers({ id: tripId, timeZone }: Trip): MarkerSource {
  const navigation = useNavigation();
  const format = useFormat();
  const { data: items } = useTripMedia(tripId);
  const { data: unavailableIds } = useLogbookQuery({
    key: ['media-unavailable', tripId],
    topics: ['trips', LIBRARY_TOPIC],
    read: ({ media }) => media.unavailableIds(tripId),
  });
  return useMemo(
    () =>
      clustered(items ?? [], PIN_SIDE, (members, zoomToSplit) => {
        const available = members.find(({ id }) => !unavailableIds?.has(id));
        const item = available ?? members[0];
        const subject = members.length === 1 ? labelOf(item, timeZone, format) : countOf(members);
        const isUnavailable = !available && members.length === 1;
        return {
          label: isUnavailable
            ? i18n.t('{subject}, unavailable, on the map', { subject })
            : i18n.t('{subject}, on the map', { subject }),
          content: <MediaPin item={item} count={members.length} isUnavailable={isUnavailable} />,
          anchor: 'bottom',
          ...(zoomToSplit === null
            ? { onPress: () => navigation.navigate('MediaViewer', { tripId, mediaId: item.id }) }
            : { zoomOnPress: zoomToSplit }),
        };
      }),
    [format, items, navigation, timeZone, tripId, unavailableIds],
  );
}
