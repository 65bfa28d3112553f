import type { MediaItem } from '@bike/logbook/trips/media-item';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useTrip } from '../../state/use-trip';
import { useDialogs } from '../../ui/dialogs';
import { QueryFallback } from '../../ui/QueryFallback';
import { EmptyState } from '../../ui/states';
import { MediaViewer } from './MediaViewer';
import { useTripMedia } from './queries';
import { useBackToTrip } from './use-back-to-trip';

export function MediaViewerScreen({
  route,
}: StaticScreenProps<{ tripId: string; mediaId: string }>): ReactElement {
  const { tripId } = route.params;
  const { media } = useLogbook();
  const dialogs = useDialogs();
  const backToTrip = useBackToTrip(tripId);
  const trip = useTrip(tripId);
  const items = useTripMedia(tripId);
  const [firstId, setFirstId] = useState(route.params.mediaId);

  const detach = useAction(async (item: MediaItem, neighbour: MediaItem | undefined) => {
    const isConfirmed = await dialogs.confirm({
      title: item.kind === 'photo' ? i18n.t('Detach this photo?') : i18n.t('Detach this video?'),
      message: item.assetId
        ? i18n.t('It leaves this trip and stays in your library.')
        : i18n.t(
            'It leaves this trip, and the app deletes its own copy. The file that it was copied from is not touched.',
          ),
      confirmLabel: i18n.t('Detach'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await media.detach(tripId, item.id);
    if (neighbour) setFirstId(neighbour.id);
    else backToTrip();
  });

  if (trip.data === undefined) return <QueryFallback query={trip} />;
  if (!items.data) return <QueryFallback query={items} />;
  const all = items.data;
  if (!trip.data || all.length === 0) {
    return (
      <EmptyState
        icon={Images}
        title={i18n.t('Nothing to show')}
        message={i18n.t('This trip has no photos or videos.')}
      />
    );
  }
  return (
    <MediaViewer
      // The gallery counts by position, so it starts afresh when the items change.
      key={`${all.length} ${firstId}`}
      trip={trip.data}
      items={all}
      firstIndex={Math.max(
        0,
        all.findIndex(({ id }) => id === firstId),
      )}
      onDetach={(index) => detach.run(all[index], all[index + 1] ?? all[index - 1])}
    />
  );
}
