import type { CloudRider } from '@bike/logbook/backup/sync/links';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { DevicesSection } from './DevicesSection';

/** `isSettled` is false during a backup, when asking for the usage after each trip would only slow it. */
export function AccountRows({ rider, isSettled }: { rider: CloudRider; isSettled: boolean }): ReactElement {
  const { account, encryption } = useLogbook().backup;
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { bytes } = useFormat();
  const usage = useLogbookQuery({
    key: ['usage', rider.userId],
    topics: ['cloud'],
    read: account.usage,
    enabled: isSettled,
  });
  const signOut = useAction(async () => {
    const { state } = await encryption.status();
    const message =
      state === 'off' || state === 'locked'
        ? i18n.t('Your trips stay on this device and in the cloud, but are no longer kept in step.')
        : i18n.t(
            'Your trips stay on this device and in the cloud. To open your backup again you will need the recovery key: if you have lost it, make a new one first.',
          );
    if (await dialogs.confirm({ title: i18n.t('Sign out?'), message, confirmLabel: i18n.t('Sign out') }))
      await account.signOut();
  });
  const deleteAccount = useAction(async () => {
    const message = i18n.t(
      'Everything in your cloud is deleted for good, including whatever has not been restored to a device. The trips on this device stay.',
    );
    if (
      await dialogs.confirm({
        title: i18n.t('Delete your account?'),
        message,
        confirmLabel: i18n.t('Delete account'),
        destructive: true,
      })
    ) {
      await account.deleteAccount();
    }
  });
  const noUsage = usage.isError ? i18n.t('Not known while the server is out of reach') : i18n.t('Checking…');

  return (
    <>
      <Section title={i18n.t('Signed in')}>
        <Row title={i18n.t('E-mail address')} subtitle={rider.email} icon={User} />
        <Row title={i18n.t('Server')} subtitle={account.serverUrl() ?? undefined} icon={Server} />
        <Row
          title={i18n.t('Cloud usage')}
          subtitle={
            usage.data
              ? i18n.t('{used} of {quota}', {
                  used: bytes(usage.data.usedBytes),
                  quota: bytes(usage.data.quotaBytes),
                })
              : noUsage
          }
          icon={HardDrive}
        />
        <Row
          title={i18n.t('Shared links')}
          icon={Link}
          chevron
          onPress={() => navigation.navigate('SharedLinks')}
        />
      </Section>
      <DevicesSection userId={rider.userId} />
      <Section>
        <Row title={i18n.t('Sign out')} icon={LogOut} onPress={signOut.run} />
        <Row title={i18n.t('Delete account')} icon={Trash} tone="danger" onPress={deleteAccount.run} />
      </Section>
    </>
  );
}
