import type { BackupStatus } from '@bike/logbook/backup/sync/statuses';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';

import { useRider, useSyncActivity } from './use-cloud';

interface SyncNoticesProps {
  counts: Partial<Record<BackupStatus, number>>;
  hasAskedToRestore: boolean;
  onSignInAgain: () => void;
  onBackUpOthers: () => void;
}

const HAS_OWN_NOTICE = ['backup-locked', 'encryption-undone'];

/** Whatever keeps the backup from being whole, and what to do about it. */
export function SyncNotices({
  counts,
  hasAskedToRestore,
  onSignInAgain,
  onBackUpOthers,
}: SyncNoticesProps): ReactElement {
  const { isOffline, problem, progress, report } = useSyncActivity();
  const hasSessionEnded = useRider()?.hasSessionEnded;
  const { quota = 0, wifi = 0, otherAccount = 0, removed = 0 } = counts;
  const { fetched = 0, restorable = 0, videosWaiting = 0, damaged = 0, newer = 0 } = report ?? {};
  const { restorableMedia = 0, mediaLeftOut = 0 } = report ?? {};
  const hasEverything =
    report && !progress && !problem && !isOffline && Object.values(report).every((n) => n === 0);
  return (
    <>
      {isOffline ? (
        <Banner
          title={i18n.t('You are offline')}
          message={i18n.t('Backup goes on by itself when you are back online.')}
        />
      ) : hasSessionEnded ? (
        <Banner
          tone="warning"
          title={i18n.t('Your session has ended')}
          message={i18n.t(
            'You were signed out, or the account was deleted. Until you sign in, no trip is known to be backed up.',
          )}
          action={{ label: i18n.t('Sign in again'), onPress: onSignInAgain }}
        />
      ) : (
        problem &&
        !HAS_OWN_NOTICE.includes(problem.code) && (
          <Banner
            tone="warning"
            title={i18n.t('Backup is held up, and will be tried again')}
            message={wordProblem(problem)}
          />
        )
      )}
      {quota > 0 && (
        <Banner
          tone="danger"
          title={i18n.t('Cloud storage full')}
          message={i18n.t(
            '{quota, plural, one {# trip} other {# trips}} did not fit. Remove some trips from the cloud, then tap Back up all.',
            { quota },
          )}
        />
      )}
      {wifi + videosWaiting > 0 && (
        <Banner
          title={i18n.t('Waiting for Wi-Fi')}
          message={i18n.t('Videos move once you are on Wi-Fi. Their trips do not wait.')}
        />
      )}
      {fetched > 0 && (
        <Banner
          tone="accent"
          title={i18n.t('{fetched, plural, one {# trip} other {# trips}} restored', { fetched })}
        />
      )}
      {hasAskedToRestore && hasEverything && (
        <Banner tone="accent" title={i18n.t('Every trip in your cloud is on this device')} />
      )}
      {restorable + restorableMedia > 0 && (
        <Banner
          title={
            restorable > 0
              ? i18n.t('{restorable, plural, one {# trip} other {# trips}} only in the cloud', { restorable })
              : i18n.t(
                  '{restorableMedia, plural, one {# photo or video} other {# photos and videos}} only in the cloud',
                  { restorableMedia },
                )
          }
          message={i18n.t('Tap Restore to bring {count, plural, one {it} other {them}} to this device.', {
            count: restorable || restorableMedia,
          })}
        />
      )}
      {mediaLeftOut > 0 && (
        <Banner
          tone="warning"
          title={i18n.t(
            '{mediaLeftOut, plural, one {# photo or video} other {# photos and videos}} not backed up',
            { mediaLeftOut },
          )}
          message={i18n.t(
            'An original that is gone, out of the app’s reach or over 4 GB is left out, and so is one that another device has yet to send. Check that the app may use your photos.',
          )}
        />
      )}
      {damaged > 0 && (
        <Banner
          tone="warning"
          title={i18n.t('{damaged, plural, one {# trip} other {# trips}} could not be read', { damaged })}
          message={i18n.t(
            'The copy in the cloud is damaged. To replace it, open the trip on a device that still has it.',
          )}
        />
      )}
      {newer > 0 && (
        <Banner
          tone="warning"
          title={i18n.t('{newer, plural, one {# trip} other {# trips}} from a newer version', { newer })}
          message={i18n.t('Update the app, then tap Restore.')}
        />
      )}
      {removed > 0 && (
        <Banner
          title={i18n.t('{removed, plural, one {# trip} other {# trips}} removed from the cloud', {
            removed,
          })}
          message={i18n.t('Back up all leaves these out. Open one to upload it again.')}
        />
      )}
      {otherAccount > 0 && (
        <Banner
          title={i18n.t('{otherAccount, plural, one {# trip} other {# trips}} from another account', {
            otherAccount,
          })}
          message={i18n.t('Back up all leaves these out.')}
          action={{ label: i18n.t('Back up here too'), onPress: onBackUpOthers }}
        />
      )}
    </>
  );
}
