import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Constants from 'expo-constants';
import Bike from 'lucide-react-native/icons/bike';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { LinkRow } from './LinkRow';

const credits = () => [
  {
    title: 'OpenStreetMap',
    subtitle: i18n.t('Map data © OpenStreetMap contributors, ODbL'),
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'OpenFreeMap', subtitle: i18n.t('Map tiles, © OpenMapTiles'), url: 'https://openfreemap.org' },
  { title: 'VersaTiles', subtitle: i18n.t('Map tiles'), url: 'https://versatiles.org' },
  {
    title: i18n.t('Terrain Tiles'),
    subtitle: i18n.t('By Mapzen, from USGS, NOAA, Copernicus and other surveys'),
    url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
  },
  { title: 'GeoNames', subtitle: i18n.t('Place names, CC BY 4.0'), url: 'https://www.geonames.org' },
  {
    title: 'Timezone Boundary Builder',
    subtitle: i18n.t('Time zones, from OpenStreetMap data, ODbL'),
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  { title: 'EGM96', subtitle: i18n.t('Sea level, by NASA and NGA'), url: 'https://earth-info.nga.mil' },
  { title: 'Lucide', subtitle: i18n.t('Icons, ISC licence'), url: 'https://lucide.dev' },
];

export function AboutScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const version = Constants.expoConfig?.version;
  const promise = i18n.t('No ads, no analytics and nothing to buy.');
  return (
    <Screen>
      <EmptyState
        icon={Bike}
        title={i18n.t('Bike Trip Recorder')}
        message={version ? `${i18n.t('Version {version}', { version })}\n${promise}` : promise}
      />
      <Section>
        <Row
          icon={ShieldCheck}
          title={i18n.t('Privacy policy')}
          subtitle={i18n.t('What leaves this device')}
          chevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      <Section title={i18n.t('Credits')}>
        {credits().map((credit) => (
          <LinkRow key={credit.url} {...credit} />
        ))}
      </Section>
      <Section footer={i18n.t('Bike Trip Recorder is free software under the MIT licence.')}>
        <Row title={i18n.t('Third-party licences')} chevron onPress={() => navigation.navigate('Licences')} />
      </Section>
    </Screen>
  );
}
