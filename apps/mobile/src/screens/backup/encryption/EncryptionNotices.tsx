import { i18n } from '@bike/messages/i18n';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useAction } from '../../../state/use-action';
import { useLogbook } from '../../../state/use-logbook';
import { Banner } from '../../../ui/Banner';
import { useEncryptionDialogs } from './use-encryption-dialogs';
import { useEncryptionStatus } from './use-encryption-status';

export function EncryptionNotices({ userId }: { userId: string }): ReactElement {
  const { encryption } = useLogbook().backup;
  const { state, tamperedCount = 0 } = useEncryptionStatus(userId) ?? {};
  const dialogs = useEncryptionDialogs();
  const unlock = useAction(dialogs.unlock);
  const turnOn = useAction(dialogs.turnOn);

  // Out of the server's reach, what was last known stands.
  useEffect(() => void encryption.refresh().catch(() => undefined), [encryption, userId]);

  return (
    <>
      {state === 'locked' && (
        <Banner
          tone="warning"
          icon={Lock}
          title={i18n.t('Your backup is encrypted')}
          message={i18n.t(
            'Nothing is backed up or restored on this device until you enter the recovery key.',
          )}
          action={{ label: i18n.t('Enter recovery key'), onPress: unlock.run }}
        />
      )}
      {state === 'undone' && (
        <Banner
          tone="danger"
          title={i18n.t('The server no longer has your backup encrypted')}
          message={i18n.t(
            'It may have been restored from an older copy. Nothing is backed up until you encrypt again, or turn encryption off below.',
          )}
          action={{ label: i18n.t('Encrypt again'), onPress: turnOn.run }}
        />
      )}
      {tamperedCount > 0 && (
        <Banner
          tone="danger"
          title={i18n.t('{count, plural, one {# item was} other {# items were}} changed on the server', {
            count: tamperedCount,
          })}
          message={i18n.t(
            'The changes did not come from your devices, and nothing here was touched. Tell whoever runs the server.',
          )}
        />
      )}
    </>
  );
}
