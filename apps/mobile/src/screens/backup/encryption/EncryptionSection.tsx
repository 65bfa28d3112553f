import type { EncryptionStatus } from '@bike/logbook/backup/encryption/encryption';
import { fractionOf } from '@bike/logbook/pace';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useAction } from '../../../state/use-action';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useEncryptionDialogs } from './use-encryption-dialogs';
import { useEncryptionStatus } from './use-encryption-status';

const MEANINGS: Record<EncryptionStatus['state'], () => string> = {
  off: () => i18n.t('Whoever runs the server can read your backup'),
  sealing: () => i18n.t('Earlier backups are not all encrypted yet'),
  on: () => i18n.t('Only your devices can read your backup'),
  opening: () => i18n.t('Keep your recovery key until all is decrypted'),
  locked: () => i18n.t('This device needs the recovery key'),
  undone: () => i18n.t('Backup is paused'),
};

function whyItWaits({ problem, waitsForWifi }: EncryptionStatus): string | undefined {
  if (problem) return wordProblem(problem);
  return waitsForWifi ? i18n.t('Videos are waiting for Wi-Fi.') : undefined;
}

export function EncryptionSection({ userId }: { userId: string }): ReactElement | null {
  const status = useEncryptionStatus(userId);
  const { turnOn, turnOff, unlock, replaceKey } = useEncryptionDialogs();
  const state = status?.state;
  const toggle = useAction(async (isOn: boolean) => {
    if (state !== 'locked' || (await unlock())) await (isOn ? turnOn() : turnOff());
  });
  const newKey = useAction(replaceKey);
  if (!status) return null;

  return (
    <>
      <Section title={i18n.t('Encryption')} footer={whyItWaits(status)}>
        <SwitchRow
          title={i18n.t('End-to-end encryption')}
          subtitle={MEANINGS[status.state]()}
          value={state !== 'off' && state !== 'opening'}
          onChange={toggle.run}
        />
        {(state === 'on' || state === 'sealing') && (
          <Row
            title={i18n.t('New recovery key')}
            subtitle={i18n.t('If you have lost yours')}
            icon={KeyRound}
            onPress={newKey.run}
          />
        )}
      </Section>
      {status.progress && (
        <Section padded>
          <ProgressBar
            label={state === 'sealing' ? i18n.t('Encrypting your backup') : i18n.t('Decrypting your backup')}
            fraction={fractionOf(status.progress)}
          />
        </Section>
      )}
    </>
  );
}
