import type { Parts } from '@bike/core/units/number-format';
import type { CloudRider } from '@bike/logbook/backup/sync/links';
import { i18n } from '@bike/messages/i18n';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figure, FigureGrid } from '../../ui/Figure';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { showToast } from '../../ui/toast';
import { useFormat, type Format } from '../../ui/use-format';
import { AccountRows } from './AccountRows';
import { EncryptionNotices } from './encryption/EncryptionNotices';
import { EncryptionSection } from './encryption/EncryptionSection';
import { useEncryptionDialogs } from './encryption/use-encryption-dialogs';
import { useEncryptionStatus } from './encryption/use-encryption-status';
import { SyncNotices } from './SyncNotices';
import { useSyncActivity } from './use-cloud';

const tripsInParts = (count: number, format: Format): Parts => [
  { number: format.number(count), unit: i18n.t('{count, plural, one {trip} other {trips}}', { count }) },
];

export function Backup({
  rider,
  onSignInAgain,
}: {
  rider: CloudRider;
  onSignInAgain: () => void;
}): ReactElement {
  const { backup, settings } = useLogbook();
  const { sync } = backup;
  const format = useFormat();
  const { progress, report } = useSyncActivity();
  const { data: counts = {} } = useLogbookQuery({
    key: ['backup-statuses', rider.userId],
    topics: ['cloud', 'trips'],
    read: () => sync.statuses().counts(),
  });
  const { synced = 0, uploading = 0 } = counts;
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);

  const encryption = useEncryptionStatus(rider.userId);
  const canBackUp = encryption && encryption.state !== 'locked' && encryption.state !== 'undone';
  const { beforeBackup, beforeRestore } = useEncryptionDialogs();
  const backUp = useAction(async () => {
    if (!(await beforeBackup())) return;
    await sync.backUpAll();
    await sync.syncNow();
    const { isOffline, problem } = sync.activity();
    const now = await sync.statuses().counts();
    const statuses = Object.keys(now);
    if (isOffline || problem || statuses.some((status) => status !== 'synced')) return;
    showToast(
      statuses.length === 0
        ? i18n.t('There are no trips to back up yet.')
        : i18n.t('Every trip is backed up.'),
    );
  });
  const backUpOthers = useAction(
    async () => (await beforeBackup()) && sync.backUpAll({ withOtherAccounts: true }),
  );
  const [hasAskedToRestore, setAskedToRestore] = useState(false);
  const restore = useAction(async () => {
    if (!(await beforeRestore())) return;
    await sync.restore();
    setAskedToRestore(true);
  });
  const cancelBackup = useAction(sync.cancelBackup);
  const cancelRestore = useAction(sync.cancelRestore);
  const setBacksUpNew = useAction(
    async (isOn: boolean) => (!isOn || (await beforeBackup())) && sync.setBacksUpNew(isOn),
  );
  const setVideos = useAction((videosOnMobileData: boolean) => settings.update({ videosOnMobileData }));
  const { videosOnMobileData } = useSettings();

  // Opening the screen, or letting videos travel, is a good moment to try what waits.
  useEffect(() => void sync.syncNow().catch(() => undefined), [sync, videosOnMobileData]);

  return (
    <Screen>
      <EncryptionNotices userId={rider.userId} />
      <SyncNotices
        counts={counts}
        hasAskedToRestore={hasAskedToRestore}
        onSignInAgain={onSignInAgain}
        onBackUpOthers={backUpOthers.run}
      />
      {rider.backsUpNew === null && synced > 0 && canBackUp && (
        <Banner
          tone="accent"
          title={i18n.t('Back up new trips automatically?')}
          message={i18n.t('Each trip goes to your server as soon as it is saved.')}
          action={{ label: i18n.t('Turn on'), onPress: () => setBacksUpNew.run(true) }}
          onDismiss={() => setBacksUpNew.run(false)}
        />
      )}
      <Section title={i18n.t('Backup')} padded>
        <FigureGrid>
          <Figure label={i18n.t('Backed up')} value={tripsInParts(synced, format)} />
          <Figure
            label={rider.hasSessionEnded ? i18n.t('Not confirmed') : i18n.t('Not backed up')}
            value={tripsInParts(total - synced, format)}
          />
          {report && report.restorable > 0 && (
            <Figure label={i18n.t('Waiting in the cloud')} value={tripsInParts(report.restorable, format)} />
          )}
        </FigureGrid>
        {uploading > 0 ? (
          <ProgressBar
            label={i18n.t('Backing up')}
            fraction={synced / (synced + uploading)}
            detail={i18n.t('{uploading, plural, one {# trip} other {# trips}} to go', { uploading })}
            onCancel={cancelBackup.run}
          />
        ) : (
          <Button
            label={i18n.t('Back up all')}
            icon={CloudUpload}
            onPress={backUp.run}
            busy={backUp.isBusy}
          />
        )}
        {progress ? (
          <ProgressBar
            label={
              progress.of === 'trips' ? i18n.t('Restoring trips') : i18n.t('Restoring photos and videos')
            }
            fraction={progress.done / progress.total}
            detail={i18n.t('{done} of {total}', {
              done: format.number(progress.done),
              total: format.number(progress.total),
            })}
            onCancel={cancelRestore.run}
          />
        ) : (
          <Button
            label={i18n.t('Restore')}
            variant="tinted"
            icon={CloudDownload}
            onPress={restore.run}
            busy={restore.isBusy}
          />
        )}
      </Section>
      <Section>
        <SwitchRow
          title={i18n.t('Back up new trips')}
          value={rider.backsUpNew ?? false}
          onChange={setBacksUpNew.run}
        />
        <SwitchRow
          title={i18n.t('Videos on mobile data')}
          subtitle={i18n.t('Otherwise they wait for Wi-Fi')}
          value={videosOnMobileData}
          onChange={setVideos.run}
        />
      </Section>
      <EncryptionSection userId={rider.userId} />
      <AccountRows rider={rider} isSettled={uploading === 0} />
    </Screen>
  );
}
