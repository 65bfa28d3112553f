import type { BackupStatus } from '@bike/logbook/backup/sync/statuses';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { CloudBadge } from './CloudBadge';
import { useEncryptionDialogs } from './encryption/use-encryption-dialogs';
import { useRider } from './use-cloud';

const NOTES: Partial<Record<BackupStatus, () => string>> = {
  offline: () => i18n.t('Uploads when you are back online'),
  wifi: () => i18n.t('Backed up, except for a video that waits for Wi-Fi'),
  quota: () => i18n.t('Cloud storage full'),
  unreadable: () => i18n.t('Update the app to sync this trip'),
  failed: () => i18n.t('The upload failed, and will be tried again'),
  removing: () => i18n.t('Being removed from the cloud'),
  removed: () => i18n.t('Removed from the cloud, so Back up all leaves it out'),
  unconfirmed: () => i18n.t('Sign in again to check its backup'),
  damaged: () => i18n.t('Its copy in the cloud cannot be read'),
  otherAccount: () => i18n.t('Backed up to another account'),
};
const NOT_WANTED: readonly BackupStatus[] = ['local', 'removing', 'removed', 'otherAccount'];
const STUCK: readonly BackupStatus[] = ['quota', 'failed'];

export function CloudRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const rider = useRider();
  if (rider) return <SignedInRows trip={trip} userId={rider.userId} />;
  return (
    <Row
      title={i18n.t('Upload to cloud')}
      subtitle={i18n.t('Sign in to back up your trips')}
      icon={CloudUpload}
      chevron
      onPress={() => navigation.navigate('Account')}
    />
  );
}

function SignedInRows({ trip, userId }: { trip: Trip; userId: string }): ReactElement {
  const { sync } = useLogbook().backup;
  const dialogs = useDialogs();
  const { data: status = trip.cloudState === 'error' ? 'failed' : trip.cloudState } = useLogbookQuery({
    key: ['backup-status', userId, trip.id],
    topics: ['cloud'],
    read: () => sync.statuses().of(trip.id),
  });
  const { beforeBackup } = useEncryptionDialogs();
  const upload = useAction(async () => (await beforeBackup()) && sync.upload(trip.id));
  const remove = useAction(async () => {
    const message = i18n.t(
      'The trip and its photos and videos are deleted from the server. Each device keeps its own copy.',
    );
    if (
      await dialogs.confirm({
        title: i18n.t('Remove from cloud?'),
        message,
        confirmLabel: i18n.t('Remove'),
        destructive: true,
      })
    ) {
      await sync.removeFromCloud(trip.id);
    }
  });
  const replace = useAction(async () => {
    const question = {
      title: i18n.t('Replace the cloud’s copy?'),
      message: i18n.t(
        'This device’s version goes over it. Any change that only the damaged copy holds is lost.',
      ),
    };
    if (await dialogs.confirm({ ...question, confirmLabel: i18n.t('Replace'), destructive: true }))
      await sync.replaceDamaged(trip.id);
  });
  const details = { subtitle: NOTES[status]?.(), trailing: <CloudBadge state={trip.cloudState} /> };

  if (NOT_WANTED.includes(status))
    return <Row title={i18n.t('Upload to cloud')} icon={CloudUpload} onPress={upload.run} {...details} />;
  if (status === 'damaged')
    return (
      <Row title={i18n.t('Replace the cloud’s copy')} icon={CloudUpload} onPress={replace.run} {...details} />
    );
  const isStuck = STUCK.includes(status);
  return (
    <>
      {isStuck && (
        <Row title={i18n.t('Try the upload again')} icon={CloudUpload} onPress={upload.run} {...details} />
      )}
      <Row
        title={i18n.t('Remove from cloud')}
        icon={CloudOff}
        onPress={remove.run}
        {...(!isStuck && details)}
      />
    </>
  );
}
