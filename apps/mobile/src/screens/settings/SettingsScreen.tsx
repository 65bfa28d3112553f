import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Bike from 'lucide-react-native/icons/bike';
import Calendar from 'lucide-react-native/icons/calendar';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { providerOptions, resolveProvider } from '../../map/providers';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { HealthRow } from '../health/HealthRow';
import { ChoiceRow } from './ChoiceRow';
import { LineSection } from './LineSection';

const UNITS = [
  { value: 'metric', label: 'km/h' },
  { value: 'imperial', label: 'mph' },
] as const;
const UNIT_NAMES = { metric: 'Kilometres, metres', imperial: 'Miles, feet' };
/** Every day that some region starts its week on. */
const WEEK_STARTS = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
  { value: 6, label: 'Saturday' },
  { value: 5, label: 'Friday' },
];

export function SettingsScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <Screen>
      <Section>
        <Row
          icon={Cloud}
          title="Account"
          subtitle="Back up your trips and restore them"
          chevron
          onPress={() => navigation.navigate('Account')}
        />
      </Section>

      <Section title="Display">
        <Row
          icon={Ruler}
          title="Units"
          subtitle={UNIT_NAMES[settings.units]}
          trailing={
            <SegmentedControl
              label="Units"
              options={UNITS}
              value={settings.units}
              onChange={(units) => update({ units })}
            />
          }
        />
        <ChoiceRow
          icon={Calendar}
          title="Week starts on"
          options={WEEK_STARTS}
          value={settings.weekStart}
          onChange={(weekStart) => update({ weekStart })}
        />
        <ChoiceRow
          icon={MapIcon}
          title="Map provider"
          options={providerOptions}
          value={resolveProvider(settings.mapProvider).id}
          onChange={(mapProvider) => update({ mapProvider })}
        />
      </Section>

      <LineSection />

      <Section title="Recording">
        <SwitchRow
          icon={CirclePause}
          title="Auto-pause"
          subtitle="Pauses while you stand still."
          value={settings.autoPause}
          onChange={(autoPause) => update({ autoPause })}
        />
        <SwitchRow
          icon={Sun}
          title="Keep screen awake"
          subtitle="While you record. It uses more battery."
          value={settings.keepAwake}
          onChange={(keepAwake) => update({ keepAwake })}
        />
        <HealthRow />
      </Section>

      <Section title="Your trips">
        <Row icon={Bike} title="Bikes" chevron onPress={() => navigation.navigate('Bikes')} />
        <Row icon={EyeOff} title="Hidden areas" chevron onPress={() => navigation.navigate('HiddenAreas')} />
        <Row
          icon={Archive}
          title="Export everything"
          chevron
          onPress={() => navigation.navigate('ExportEverything')}
        />
        <Row
          icon={Trash}
          title="Recently deleted"
          chevron
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Section>

      <Section>
        <Row icon={Info} title="About" chevron onPress={() => navigation.navigate('About')} />
      </Section>
    </Screen>
  );
}
