import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormat } from '../../ui/use-format';
import { HealthRow } from '../health/HealthRow';
import { ChoiceRow } from './ChoiceRow';

const LAP_LENGTHS = [1, 2, 5, 10, 20];
const LOW_BATTERIES = [0.15, 0.3, 0.5];

export function RecordingScreen(): ReactElement {
  const navigation = useNavigation();
  const { autoPause, keepAwake, autoLap, mapOffAtBattery } = useSettings();
  const update = useUpdateSettings();
  const format = useFormat();
  return (
    <Screen>
      <Section>
        <SwitchRow
          icon={CirclePause}
          title={i18n.t('Auto-pause')}
          subtitle={i18n.t('Pauses while you stand still.')}
          value={autoPause}
          onChange={(isOn) => update({ autoPause: isOn })}
        />
        <ChoiceRow
          icon={Flag}
          title={i18n.t('Automatic laps')}
          options={[
            { value: 0, label: i18n.t('Off') },
            ...LAP_LENGTHS.map((value) => ({
              value,
              label: i18n.t('Every {distance}', {
                distance: format.distance(value * format.units.distance.inSi, 0),
              }),
            })),
          ]}
          value={autoLap}
          onChange={(chosen) => update({ autoLap: chosen })}
        />
      </Section>
      <Section title={i18n.t('Display')}>
        <Row
          icon={LayoutGrid}
          title={i18n.t('Pages of figures')}
          chevron
          onPress={() => navigation.navigate('Pages')}
        />
        <SwitchRow
          icon={Sun}
          title={i18n.t('Keep screen awake')}
          subtitle={i18n.t('While you record. It uses more battery.')}
          value={keepAwake}
          onChange={(isOn) => update({ keepAwake: isOn })}
        />
        <ChoiceRow
          icon={BatteryLow}
          title={i18n.t('Ride without the map')}
          options={[
            { value: 0, label: i18n.t('Never') },
            ...LOW_BATTERIES.map((value) => ({
              value,
              label: i18n.t('At {share} battery', { share: format.percent(value) }),
            })),
            { value: 1, label: i18n.t('Always') },
          ]}
          value={mapOffAtBattery}
          onChange={(chosen) => update({ mapOffAtBattery: chosen })}
        />
      </Section>
      <Section title={i18n.t('Your trips')}>
        <HealthRow />
      </Section>
    </Screen>
  );
}
