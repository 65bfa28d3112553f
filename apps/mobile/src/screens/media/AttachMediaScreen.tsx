import type { LibraryAccess } from '@bike/logbook/media/ports';
import { i18n } from '@bike/messages/i18n';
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

const nothingFound = () => ({
  title: i18n.t('No photos from this ride'),
  message: i18n.t(
    'Nothing in view was taken between this trip’s start and end. You can still choose files that have a location.',
  ),
});

const withoutCandidates = (): Record<LibraryAccess, { title: string; message: string }> => ({
  full: nothingFound(),
  limited: nothingFound(),
  unasked: {
    title: i18n.t('Find this ride’s photos'),
    message: i18n.t(
      'With access to your library, the app shows what you shot on the way. It never changes your library.',
    ),
  },
  refused: {
    title: i18n.t('No access to your photos'),
    message: i18n.t(
      'Allow access in Settings to see this ride’s photos here, or choose files to copy into the app.',
    ),
  },
  absent: {
    title: i18n.t('Put photos on the map'),
    message: canDropFiles
      ? i18n.t(
          'Choose photos and videos, or drop them here. Each goes where it was taken, by its location or its time.',
        )
      : i18n.t('Choose photos and videos. Each goes where it was taken, by its location or its time.'),
  },
});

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
          message={i18n.t('The app sees only the photos that you have shared with it.')}
          action={{ label: i18n.t('Share more photos'), onPress: () => ask.run('widenAccess') }}
        />
      )}
    </>
  );
  const isMainAction = candidates.length === 0 && access !== 'unasked';
  const fileAction = files.progress ? (
    <ProgressBar
      label={i18n.t('Attaching')}
      fraction={files.progress.done / files.progress.total}
      detail={i18n.t('{done} of {total}', { done: files.progress.done, total: files.progress.total })}
      onCancel={files.progress.cancel}
    />
  ) : (
    <Button
      label={i18n.t('Choose files')}
      variant={isMainAction ? 'primary' : 'plain'}
      onPress={files.choose}
    />
  );

  if (candidates.length > 0) {
    return <LibraryPicker {...{ trip, candidates, notices }} otherAction={fileAction} onDone={backToTrip} />;
  }
  const footer = (
    <>
      {access === 'unasked' && (
        <Button label={i18n.t('Allow access')} busy={ask.isBusy} onPress={() => ask.run('requestAccess')} />
      )}
      {fileAction}
      {access === 'refused' && (
        <Button label={i18n.t('Open Settings')} variant="plain" onPress={openSettings.run} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      {notices}
      <EmptyState
        icon={Images}
        {...withoutCandidates()[access]}
        {...(files.isHovering && { title: i18n.t('Drop to attach') })}
      />
    </Screen>
  );
}
