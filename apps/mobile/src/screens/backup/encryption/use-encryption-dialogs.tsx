import { i18n } from '@bike/messages/i18n';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { shareFile } from '../../../platform/share-file';
import { useLogbook } from '../../../state/use-logbook';
import { useDialogs } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';
import { RecoveryKeySheet } from './RecoveryKeySheet';

/** Each gives false if the rider backs out. */
export interface EncryptionDialogs {
  turnOn: () => Promise<boolean>;
  turnOff: () => Promise<boolean>;
  unlock: () => Promise<boolean>;
  replaceKey: () => Promise<boolean>;
  /** Offers encryption if the rider has yet to decide, or asks for the key that this device lacks. */
  beforeBackup: () => Promise<boolean>;
  /** Asks for the key if this device lacks it. */
  beforeRestore: () => Promise<boolean>;
}

export function useEncryptionDialogs(): EncryptionDialogs {
  const { encryption } = useLogbook().backup;
  const dialogs = useDialogs();

  function issueKey(
    confirmLabel: string,
    putToUse: (recoveryKey: string) => Promise<void>,
  ): Promise<boolean> {
    const recoveryKey = encryption.newRecoveryKey();
    const fileName = i18n.t('Bike Trip Recorder recovery key');
    return dialogs.ask<boolean>(confirmLabel, false, (onAnswer) => (
      <RecoveryKeySheet
        {...{ recoveryKey, confirmLabel, onAnswer }}
        onSaveFile={async () => shareFile(await encryption.recoveryKeyFile(recoveryKey, fileName))}
        onConfirm={() => putToUse(recoveryKey)}
      />
    ));
  }

  const turnOn = (): Promise<boolean> => issueKey(i18n.t('Turn on encryption'), encryption.turnOn);

  async function unlock(): Promise<boolean> {
    const typed = await dialogs.prompt({
      title: i18n.t('Unlock your backup'),
      message: i18n.t(
        'Lost the key? A device that is unlocked can make a new one, under Account. If none is, delete the account and back up afresh, which loses whatever is only in the cloud.',
      ),
      label: i18n.t('Recovery key'),
      confirmLabel: i18n.t('Unlock'),
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
      save: encryption.unlock,
    });
    return typed !== null;
  }

  return {
    turnOn,
    unlock,
    async turnOff() {
      const isSure = await dialogs.confirm({
        title: i18n.t('Turn off encryption?'),
        message: i18n.t('Whoever runs the server can then see your trips, photos and hidden areas.'),
        confirmLabel: i18n.t('Turn off'),
        destructive: true,
      });
      if (isSure) await encryption.turnOff();
      return isSure;
    },
    async replaceKey() {
      const isReplaced = await issueKey(i18n.t('Use this key'), encryption.replaceRecoveryKey);
      if (isReplaced) showToast(i18n.t('From now on only the new key unlocks your backup.'));
      return isReplaced;
    },
    beforeRestore: async () => (await encryption.status()).state !== 'locked' || unlock(),
    async beforeBackup() {
      const { state, isUndecided } = await encryption.status();
      if (state === 'locked') return unlock();
      if (!isUndecided) return true;
      const encrypts = await dialogs.choose({
        title: i18n.t('Encrypt your backup?'),
        message: i18n.t('You can change this later, under Account.'),
        options: [
          {
            value: true,
            icon: Lock,
            label: i18n.t('Encrypt end to end'),
            subtitle: i18n.t(
              'Only your devices can read it. Lose them and your recovery key, and the backup is lost.',
            ),
          },
          {
            value: false,
            icon: CloudUpload,
            label: i18n.t('Back up without encryption'),
            subtitle: i18n.t(
              'Your e-mail address is enough to restore. Whoever runs the server can read it.',
            ),
          },
        ],
      });
      if (encrypts === false) await encryption.decline();
      return encrypts ? turnOn() : encrypts === false;
    },
  };
}
