import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Constants from 'expo-constants';
import Bike from 'lucide-react-native/icons/bike';
import Cloud from 'lucide-react-native/icons/cloud';
import Link from 'lucide-react-native/icons/link';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { LinkRow } from './LinkRow';

const WHAT_LEAVES = [
  {
    icon: MapIcon,
    title: 'Map tiles',
    subtitle:
      'Your map provider sees your IP address and which parts of the map you look at. It never gets your route.',
  },
  {
    icon: Cloud,
    title: 'Backups',
    subtitle:
      'Only if you sign in: your e-mail address, your settings, and the trips, photos and videos that you back up go to the server shown in Account.',
  },
  { icon: Share, title: 'Shares and exports', subtitle: 'They go where you send them, and nowhere else.' },
  { icon: Link, title: 'Links that you import', subtitle: 'The site behind the link sees the download.' },
];

const CREDITS = [
  {
    title: 'OpenStreetMap',
    subtitle: 'Map data © OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'OpenFreeMap', subtitle: 'Map tiles, © OpenMapTiles', url: 'https://openfreemap.org' },
  { title: 'VersaTiles', subtitle: 'Map tiles', url: 'https://versatiles.org' },
  { title: 'GeoNames', subtitle: 'Place names, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    title: 'Timezone Boundary Builder',
    subtitle: 'Time zones, from OpenStreetMap data, ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  { title: 'EGM96', subtitle: 'Sea level, by NASA and NGA', url: 'https://earth-info.nga.mil' },
  { title: 'Lucide', subtitle: 'Icons, ISC licence', url: 'https://lucide.dev' },
];

export function AboutScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <EmptyState
        icon={Bike}
        title="Bike Trip Recorder"
        message={`${version ? `Version ${version}\n` : ''}No ads, no analytics and nothing to buy.`}
      />
      <Section
        title="What leaves this device"
        footer="Everything else stays here. Place names are looked up on the device."
      >
        {WHAT_LEAVES.map((row) => (
          <Row key={row.title} {...row} />
        ))}
      </Section>
      <Section title="Credits">
        {CREDITS.map((credit) => (
          <LinkRow key={credit.url} {...credit} />
        ))}
      </Section>
      <Section footer="Bike Trip Recorder is free software under the MIT licence.">
        <Row title="Third-party licences" chevron onPress={() => navigation.navigate('Licences')} />
      </Section>
    </Screen>
  );
}
