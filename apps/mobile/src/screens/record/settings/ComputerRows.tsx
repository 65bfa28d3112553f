import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useSettings } from '../../../state/use-settings';
import { useUpdateSettings } from '../../../state/use-update-settings';
import { Row } from '../../../ui/Row';
import { useFormat } from '../../../ui/use-format';
import { ChoiceRow } from '../../settings/ChoiceRow';

const LAP_LENGTHS = [1, 2, 5, 10, 20];
const LOW_BATTERIES = [0.15, 0.3, 0.5];

/** Settings' rows for what Record shows and says. */
export function ComputerRows(): ReactElement {
  const navigation = useNavigation();
  const { voice, autoLap, mapOffAtBattery } = useSettings();
  const update = useUpdateSettings();
  const format = useFormat();
  return (
    <>
      <Row
        icon={LayoutGrid}
        title={i18n.t('Pages of figures')}
        chevron
        onPress={() => navigation.navigate('Pages')}
      />
      <Row
        icon={Volume}
        title={i18n.t('Voice')}
        value={voice ? i18n.t('On') : i18n.t('Off')}
        chevron
        onPress={() => navigation.navigate('Voice')}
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
    </>
  );
}
