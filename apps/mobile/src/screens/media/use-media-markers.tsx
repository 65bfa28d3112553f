import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { clustered } from '../../map/cluster';
import type { MarkerSource } from '../../map/model';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useFormat } from '../../ui/use-format';
import { MediaPin, PIN_SIDE } from './MediaPin';
import type { Shot } from './MediaStrip';
import { LIBRARY_TOPIC } from './queries';
import { countOf, labelOf } from './wording';

export const MEDIA_PIN_HEADROOM_PT = 40;

/** Thumbnail pins. A press on a cluster zooms in, and opens the viewer when no zoom would part it. */
export function useMediaMarkers(shots: readonly Shot[] | undefined): MarkerSource {
  const navigation = useNavigation();
  const format = useFormat();
  const tripIds = [...new Set(shots?.map(({ trip }) => trip.id))];
  const { data: unavailableIds } = useLogbookQuery({
    key: ['media-unavailable', ...tripIds],
    topics: ['trips', LIBRARY_TOPIC],
    async read({ media }) {
      const ofEach = await Promise.all(tripIds.map((id) => media.unavailableIds(id)));
      return new Set(ofEach.flatMap((ids) => [...ids]));
    },
  });
  return useMemo(
    () =>
      clustered(
        shots?.map(({ item, trip }) => ({ ...item, trip })) ?? [],
        PIN_SIDE,
        (members, zoomToSplit) => {
          const available = members.find(({ id }) => !unavailableIds?.has(id));
          const item = available ?? members[0];
          const subject = members.length === 1 ? labelOf(item, item.trip.timeZone, format) : countOf(members);
          const isUnavailable = !available && members.length === 1;
          return {
            label: isUnavailable
              ? i18n.t('{subject}, unavailable, on the map', { subject })
              : i18n.t('{subject}, on the map', { subject }),
            content: <MediaPin item={item} count={members.length} isUnavailable={isUnavailable} />,
            anchor: 'bottom',
            ...(zoomToSplit === null
              ? {
                  onPress: () =>
                    navigation.navigate('MediaViewer', { tripId: item.trip.id, mediaId: item.id }),
                }
              : { zoomOnPress: zoomToSplit }),
          };
        },
      ),
    [format, shots, navigation, unavailableIds],
  );
}
