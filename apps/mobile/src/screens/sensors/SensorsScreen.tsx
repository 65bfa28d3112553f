import type { BluetoothDevice } from '@bike/logbook/sensors/ports';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../../ui/use-format';
import { PairedRow } from './PairedRow';
import { iconOf, nameOf, wordStatus } from './sensor-look';
import { useConnectedSensors } from './use-connected';
import { useSearch } from './use-search';
import { usePolling } from './use-sensors';

export function SensorsScreen(_: StaticScreenProps<undefined>): ReactElement {
  const paired = useSettings().sensors;
  const [problem, setProblem] = useState<string | null>(null);
  const { search, isStarting, start, stop } = useSearch(setProblem);
  const navigation = useNavigation();
  useConnectedSensors();
  usePolling(500, paired.length > 0 || search !== null);
  const found = search?.found() ?? [];
  const isSearching = search?.goesOn === true;
  const owners = [...new Set([null, ...paired.map(({ bike }) => bike)])].filter((owner) =>
    paired.some(({ bike }) => bike === owner),
  );

  function begin(): void {
    setProblem(null);
    start();
  }

  return (
    <Screen
      footer={
        isSearching ? (
          <Button label={i18n.t('Done')} variant="secondary" onPress={stop} />
        ) : (
          <Button label={i18n.t('Add a sensor')} icon={Plus} disabled={isStarting} onPress={begin} />
        )
      }
    >
      {problem !== null && <Banner tone="danger" message={problem} />}
      {(isSearching || found.length > 0) && (
        <Section
          title={i18n.t('Nearby')}
          footer={i18n.t(
            'Put the strap on, or turn the wheel or the pedals. The values tell which sensor is yours.',
          )}
        >
          {found.map((device) => (
            <FoundRow key={device.id} device={device} />
          ))}
          {isSearching && <Row title={i18n.t('Looking for sensors…')} busy />}
        </Section>
      )}
      {owners.map((owner) => (
        <Section key={owner ?? ''} title={owner ?? i18n.t('On every ride')}>
          {paired
            .filter(({ bike }) => bike === owner)
            .map((sensor) => (
              <PairedRow key={sensor.id} sensor={sensor} onReconnect={begin} />
            ))}
        </Section>
      ))}
      {paired.some(({ kinds }) => kinds.includes('heartRate') || kinds.includes('power')) && (
        <Section>
          <Row
            title={i18n.t('Set your thresholds')}
            subtitle={i18n.t('To see time in zones, load and fitness')}
            chevron
            onPress={() => navigation.navigate('Thresholds')}
          />
        </Section>
      )}
      {paired.length + found.length === 0 && !isSearching && (
        <EmptyState
          icon={Bluetooth}
          title={i18n.t('No sensors yet')}
          message={i18n.t(
            'Add a Bluetooth heart rate strap, speed or cadence sensor, power meter or rear radar. It then connects by itself for every ride.',
          )}
        />
      )}
    </Screen>
  );
}

function FoundRow({ device }: { device: BluetoothDevice }): ReactElement {
  const { sensors } = useLogbook();
  const format = useFormat();
  const pair = useAction(() => sensors.pair(device));
  const status = sensors.statusOf(device.id);
  const name = nameOf(device);
  return (
    <Row
      icon={iconOf(status.kinds)}
      title={name}
      subtitle={wordStatus(status, format)}
      trailing={
        <Button
          label={i18n.t('Add')}
          accessibilityLabel={i18n.t('Add {name}', { name })}
          variant="tinted"
          size="small"
          onPress={pair.run}
        />
      }
    />
  );
}
