import type { Bike } from '@bike/logbook/trips/bikes';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import BikeIcon from 'lucide-react-native/icons/bike';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../../ui/use-format';

export function BikesScreen(_: StaticScreenProps<undefined>): ReactElement {
  const query = useLogbookQuery({
    key: ['bikes'],
    topics: ['trips'],
    read: ({ trips }) => trips.bikes.list(),
  });
  return (
    <Screen>
      {!query.data ? (
        <QueryFallback query={query} />
      ) : query.data.length === 0 ? (
        <EmptyState
          icon={BikeIcon}
          title={i18n.t('No bikes yet')}
          message={i18n.t(
            'Choose a bike on a trip, or select several trips and tap Bike. Its distance then adds up here.',
          )}
        />
      ) : (
        <Section footer={i18n.t('Choose a bike on a trip, or select several trips and tap Bike.')}>
          {query.data.map((bike) => (
            <BikeRow key={bike.name} {...bike} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function BikeRow({ name, trips, distanceM }: Bike): ReactElement {
  const navigation = useNavigation();
  const { bikes } = useLogbook().trips;
  const dialogs = useDialogs();
  const format = useFormat();

  async function rename(): Promise<void> {
    const message = i18n.t('Giving it the name of another bike makes the two one.');
    await dialogs.prompt({
      title: i18n.t('Rename bike'),
      message,
      label: i18n.t('Name'),
      initialValue: name,
      validate: whyNotAName,
      save: (typed) =>
        dialogs.showProgress(i18n.t('Renaming “{name}”', { name }), (job) => bikes.rename(name, typed, job)),
    });
  }

  async function remove(): Promise<void> {
    const question = {
      title: i18n.t('Remove “{name}”?', { name }),
      message: i18n.t('Its trips stay, without a bike.'),
    };
    if (await dialogs.confirm({ ...question, confirmLabel: i18n.t('Remove'), destructive: true }))
      await dialogs.showProgress(i18n.t('Removing “{name}”', { name }), (job) =>
        bikes.rename(name, null, job),
      );
  }

  const offer = useAction(async () => {
    const chosen = await dialogs.choose<() => Promise<void> | void>({
      title: name,
      options: [
        {
          value: () => navigation.navigate('Trips', { bike: name }),
          label: i18n.t('Show its trips'),
          icon: List,
        },
        { value: rename, label: i18n.t('Rename'), icon: Pencil },
        { value: remove, label: i18n.t('Remove'), icon: Trash, destructive: true },
      ],
    });
    await chosen?.();
  });

  return (
    <Row
      icon={BikeIcon}
      title={name}
      subtitle={i18n.t('{count, plural, one {# trip} other {# trips}}', { count: trips })}
      value={format.distance(distanceM)}
      chevron
      onPress={offer.run}
    />
  );
}
