import { UNIT_SYSTEMS } from '@bike/core/units/units';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash-2';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { formatIn } from '../../ui/use-format';
import { ChoiceRow } from './ChoiceRow';
import { LanguageRow } from './LanguageRow';

const unitOptions = () => UNIT_SYSTEMS.map((value) => ({ value, label: formatIn(value).units.speed.symbol }));
const unitNames = () => ({ metric: i18n.t('Kilometres, metres'), imperial: i18n.t('Miles, feet') });
/** Every day that some region starts its week on. */
const weekStarts = () => [
  { value: 1, label: i18n.t('Monday') },
  { value: 0, label: i18n.t('Sunday') },
  { value: 6, label: i18n.t('Saturday') },
  { value: 5, label: i18n.t('Friday') },
];

export function SettingsScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const { sensors } = useLogbook();
  const update = useUpdateSettings();
  return (
    <Screen>
      <Section>
        <Row
          icon={Cloud}
          title={i18n.t('Account')}
          subtitle={i18n.t('Back up your trips and restore them')}
          chevron
          onPress={() => navigation.navigate('Account')}
        />
      </Section>

      <Section>
        <LanguageRow />
        <Row
          icon={Ruler}
          title={i18n.t('Units')}
          subtitle={unitNames()[settings.units]}
          trailing={
            <SegmentedControl
              label={i18n.t('Units')}
              options={unitOptions()}
              value={settings.units}
              onChange={(units) => update({ units })}
            />
          }
        />
        <ChoiceRow
          icon={Calendar}
          title={i18n.t('Week starts on')}
          options={weekStarts()}
          value={settings.weekStart}
          onChange={(weekStart) => update({ weekStart })}
        />
      </Section>

      <Section>
        <Row
          icon={CircleDot}
          title={i18n.t('Recording')}
          subtitle={[i18n.t('Auto-pause'), i18n.t('Automatic laps'), i18n.t('Health sync')].join(' · ')}
          chevron
          onPress={() => navigation.navigate('RecordingSettings')}
        />
        <Row
          icon={Volume}
          title={i18n.t('Voice')}
          value={settings.voice ? i18n.t('On') : i18n.t('Off')}
          chevron
          onPress={() => navigation.navigate('Voice')}
        />
        {sensors.isSupported && (
          <Row
            icon={Bluetooth}
            title={i18n.t('Sensors')}
            chevron
            onPress={() => navigation.navigate('Sensors')}
          />
        )}
        <Row
          icon={MapIcon}
          title={i18n.t('Map')}
          subtitle={[i18n.t('Map provider'), i18n.t('Route line')].join(' · ')}
          chevron
          onPress={() => navigation.navigate('MapSettings')}
        />
        <Row
          icon={Download}
          title={i18n.t('Offline maps')}
          chevron
          onPress={() => navigation.navigate('OfflineMaps')}
        />
      </Section>

      <Section>
        <Row icon={Bike} title={i18n.t('Bikes')} chevron onPress={() => navigation.navigate('Bikes')} />
        <Row
          icon={MapPin}
          title={i18n.t('Named places')}
          subtitle={i18n.t('Commutes file themselves')}
          chevron
          onPress={() => navigation.navigate('Places')}
        />
        <Row
          icon={EyeOff}
          title={i18n.t('Hidden areas')}
          chevron
          onPress={() => navigation.navigate('HiddenAreas')}
        />
      </Section>

      <Section>
        <Row
          icon={Archive}
          title={i18n.t('Export everything')}
          chevron
          onPress={() => navigation.navigate('ExportEverything')}
        />
        <Row
          icon={Trash}
          title={i18n.t('Recently deleted')}
          chevron
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <Row
          icon={HardDrive}
          title={i18n.t('Storage')}
          chevron
          onPress={() => navigation.navigate('Storage')}
        />
        <Row icon={Info} title={i18n.t('About')} chevron onPress={() => navigation.navigate('About')} />
      </Section>
    </Screen>
  );
}
