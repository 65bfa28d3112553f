import type { LibraryAccess } from '@bike/logbook/media/ports';
import type { StaticScreenProps } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { canDropFiles } from '../../platform/dropped-files';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { LibraryPicker } from './LibraryPicker';
import { LIBRARY_TOPIC, useLibraryAccess } from './queries';
import { SkippedFiles } from './SkippedFiles';
import { useAttachFiles } from './use-attach-files';
import { useBackToTrip } from './use-back-to-trip';

const NOTHING_FOUND = {
  title: 'No photos from this ride',
  message:
    'Nothing in view was taken between this trip’s start and end. You can still choose files that have a location.',
};

const WITHOUT_CANDIDATES: Record<LibraryAccess, { title: string; message: string }> = {
  full: NOTHING_FOUND,
  limited: NOTHING_FOUND,
  unasked: {
    title: 'Find this ride’s photos',
    message:
      'With access to your library, the app shows what you shot on the way. It never changes your library.',
  },
  refused: {
    title: 'No access to your photos',
    message: 'Allow access in Settings to see this ride’s photos here, or choose files to copy into the app.',
  },
  absent: {
    title: 'Put photos on the map',
    message: `Choose photos and videos${canDropFiles ? ', or drop them here' : ''}. Each goes where it was taken, by its location or its time.`,
  },
};

export function AttachMediaScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const { changes, media, trips } = useLogbook();
  const backToTrip = useBackToTrip(tripId);
  const files = useAttachFiles(tripId, backToTrip);
  useLibraryAccess();
  const query = useLogbookQuery({
    key: ['media-candidates', tripId],
    topics: ['trips', LIBRARY_TOPIC],
    read: async () => ({
      trip: await trips.get(tripId),
      access: await media.library.access(),
      candidates: await media.candidates(tripId),
    }),
  });
  const ask = useAction(async (how: 'requestAccess' | 'widenAccess') => {
    await media.library[how]();
    changes.announce(LIBRARY_TOPIC);
  });
  const openSettings = useAction(() => Linking.openSettings());

  if (!query.data) return <QueryFallback query={query} />;
  const { trip, access, candidates } = query.data;

  const notices = (
    <>
      {files.outcome && <SkippedFiles outcome={files.outcome} onBack={backToTrip} />}
      {access === 'limited' && (
        <Banner
          message="The app sees only the photos that you have shared with it."
          action={{ label: 'Share more photos', onPress: () => ask.run('widenAccess') }}
        />
      )}
    </>
  );
  const isMainAction = candidates.length === 0 && access !== 'unasked';
  const fileAction = files.progress ? (
    <ProgressBar
      label="Attaching"
      fraction={files.progress.done / files.progress.total}
      detail={`${files.progress.done} of ${files.progress.total}`}
      onCancel={files.progress.cancel}
    />
  ) : (
    <Button label="Choose files" variant={isMainAction ? 'primary' : 'plain'} onPress={files.choose} />
  );

  if (candidates.length > 0) {
    return <LibraryPicker {...{ trip, candidates, notices }} otherAction={fileAction} onDone={backToTrip} />;
  }
  const footer = (
    <>
      {access === 'unasked' && (
        <Button label="Allow access" busy={ask.isBusy} onPress={() => ask.run('requestAccess')} />
      )}
      {fileAction}
      {access === 'refused' && <Button label="Open Settings" variant="plain" onPress={openSettings.run} />}
    </>
  );
  return (
    <Screen footer={footer}>
      {notices}
      <EmptyState
        icon={Images}
        {...WITHOUT_CANDIDATES[access]}
        {...(files.isHovering && { title: 'Drop to attach' })}
      />
    </Screen>
  );
}
