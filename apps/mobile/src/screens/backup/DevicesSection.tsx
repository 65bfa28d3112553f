import type { Device } from '@bike/logbook/backup/account/devices';
import { i18n } from '@bike/messages/i18n';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useEffect, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';

const nameOf = ({ name }: Device): string => name ?? i18n.t('Unnamed device');

export function DevicesSection({ userId }: { userId: string }): ReactElement {
  const { backup } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const devices = useLogbookQuery({ key: ['devices', userId], topics: [], read: backup.devices.list });
  const { refetch } = devices;
  // The list changes on the server, which tells nobody.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  const signOut = useAction(async (device: Device) => {
    const isSure = await dialogs.confirm({
      title: i18n.t('Sign out {device}?', { device: nameOf(device) }),
      message: i18n.t('It can no longer reach your cloud. The trips that are on it stay there.'),
      confirmLabel: i18n.t('Sign it out'),
      destructive: true,
    });
    if (!isSure) return;
    await backup.devices.signOut(device.id);
    await refetch();
  });

  return (
    <Section title={i18n.t('Devices')}>
      {devices.data?.map((device) => (
        <Row
          key={device.id}
          title={nameOf(device)}
          icon={MonitorSmartphone}
          {...(device.isThisOne
            ? { subtitle: i18n.t('This device') }
            : {
                subtitle: i18n.t('Last seen {date}', { date: format.dateTime(device.seenAtMs) }),
                value: i18n.t('Sign out'),
                onPress: () => signOut.run(device),
              })}
        />
      )) ?? (
        <Row
          title={devices.isError ? i18n.t('The devices cannot be listed just now') : i18n.t('Checking…')}
        />
      )}
    </Section>
  );
}
