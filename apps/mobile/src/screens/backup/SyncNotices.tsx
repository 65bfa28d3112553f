import type { BackupStatus } from '@bike/logbook/backup/sync/statuses';
import { wordProblem } from '@bike/messages/explain';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/use-format';
import { countMedia } from '../media/wording';
import { useSyncActivity } from './use-cloud';

interface SyncNoticesProps {
  counts: Partial<Record<BackupStatus, number>>;
  hasAskedToRestore: boolean;
  onSignInAgain: () => void;
  onBackUpOthers: () => void;
}

/** Whatever keeps the backup from being whole, and what to do about it. */
export function SyncNotices({
  counts,
  hasAskedToRestore,
  onSignInAgain,
  onBackUpOthers,
}: SyncNoticesProps): ReactElement {
  const format = useFormat();
  const { count } = format;
  const { isOffline, needsSignIn, problem, progress, report } = useSyncActivity();
  const { quota = 0, wifi = 0, otherAccount = 0 } = counts;
  const { fetched = 0, restorable = 0, videosWaiting = 0, damaged = 0, newer = 0 } = report ?? {};
  const { restorableMedia = 0, mediaLeftOut = 0 } = report ?? {};
  const hasEverything =
    report && !progress && !problem && !isOffline && Object.values(report).every((n) => n === 0);
  return (
    <>
      {isOffline ? (
        <Banner title="You are offline" message="Backup goes on by itself when you are back online." />
      ) : needsSignIn ? (
        <Banner
          tone="warning"
          title="Your session has ended"
          message="Backup goes on once you have signed in."
          action={{ label: 'Sign in again', onPress: onSignInAgain }}
        />
      ) : (
        problem && (
          <Banner
            tone="warning"
            title="Backup is held up, and will be tried again"
            message={wordProblem(problem)}
          />
        )
      )}
      {quota > 0 && (
        <Banner
          tone="danger"
          title="Cloud storage full"
          message={`${count(quota, 'trip')} did not fit. Remove some trips from the cloud, then tap Back up all.`}
        />
      )}
      {wifi + videosWaiting > 0 && (
        <Banner
          title="Waiting for Wi-Fi"
          message="Videos, and the trips that they go up with, move once you are on Wi-Fi."
        />
      )}
      {fetched > 0 && <Banner tone="accent" title={`${count(fetched, 'trip')} restored`} />}
      {hasAskedToRestore && hasEverything && (
        <Banner tone="accent" title="Every trip in your cloud is on this device" />
      )}
      {restorable + restorableMedia > 0 && (
        <Banner
          title={`${restorable > 0 ? count(restorable, 'trip') : countMedia(restorableMedia, format)} only in the cloud`}
          message="Tap Restore to bring them to this device."
        />
      )}
      {mediaLeftOut > 0 && (
        <Banner
          tone="warning"
          title={`${countMedia(mediaLeftOut, format)} not backed up`}
          message="An original that is gone, out of the app’s reach or over 4 GB is left out. Check that the app may use your photos."
        />
      )}
      {damaged > 0 && (
        <Banner
          tone="warning"
          title={`${count(damaged, 'trip')} could not be read`}
          message="The copy in the cloud is damaged. A device that still has the trip mends it when it next syncs."
        />
      )}
      {newer > 0 && (
        <Banner
          tone="warning"
          title={`${count(newer, 'trip')} from a newer version`}
          message="Update the app, then tap Restore."
        />
      )}
      {otherAccount > 0 && (
        <Banner
          title={`${count(otherAccount, 'trip')} from another account`}
          message="Back up all leaves these out."
          action={{ label: 'Back up here too', onPress: onBackUpOthers }}
        />
      )}
    </>
  );
}
