import type { GarageBike } from '@bike/logbook/garage/garage';
import { isSameLabel } from '@bike/logbook/trips/labels';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import BikeIcon from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../../ui/use-format';
import { useDueParts } from './use-due-parts';
import { useBikes } from './use-bikes';

export function BikesScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const dialogs = useDialogs();
  const query = useBikes();
  const add = useAction(() =>
    dialogs.prompt({
      title: i18n.t('New bike'),
      label: i18n.t('Name'),
      placeholder: i18n.t('Gravel bike'),
      validate: whyNotAName,
      save: async (typed) =>
        navigation.navigate('Bike', { name: await (await logbook.garage()).describe(typed) }),
    }),
  );
  const rows = (isRetired: boolean): ReactElement[] =>
    (query.data ?? [])
      .filter((bike) => bike.isRetired === isRetired)
      .map((bike) => <BikeRow key={bike.name} {...bike} />);
  const [inUse, retired] = [rows(false), rows(true)];

  return (
    <Screen footer={<Button label={i18n.t('Add a bike')} icon={Plus} onPress={add.run} />}>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={BikeIcon}
          title={i18n.t('No bikes yet')}
          message={i18n.t(
            'Add a bike and choose it on your trips. Its distance adds up here, and its parts remind you of service.',
          )}
        />
      )}
      {inUse.length > 0 && (
        <Section footer={i18n.t('Choose a bike on a trip, or select several trips and tap Bike.')}>
          {inUse}
        </Section>
      )}
      {retired.length > 0 && <Section title={i18n.t('Retired')}>{retired}</Section>}
    </Screen>
  );
}

function BikeRow({ name, trips, distanceM }: GarageBike): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const isDue = useDueParts().some(({ bike }) => isSameLabel(bike, name));
  return (
    <Row
      icon={isDue ? Wrench : BikeIcon}
      title={name}
      subtitle={
        isDue
          ? i18n.t('Service is due')
          : i18n.t('{count, plural, one {# trip} other {# trips}}', { count: trips })
      }
      value={format.distance(distanceM)}
      chevron
      onPress={() => navigation.navigate('Bike', { name })}
    />
  );
}
