import { asTypedNumber, parseTypedNumber } from '@bike/core/units/typed-number';
import type { GarageBike } from '@bike/logbook/garage/garage';
import { isSameLabel } from '@bike/logbook/trips/labels';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BikeIcon from 'lucide-react-native/icons/bike';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { Figure, FigureGrid } from '../../ui/Figure';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState, Loading } from '../../ui/states';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormat } from '../../ui/use-format';
import { Parts } from './Parts';
import { useBikes } from './use-bikes';

export function BikeScreen({ route }: StaticScreenProps<{ name: string }>): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const query = useBikes();
  // A typed address may name no bike at all.
  const name = String(route.params?.name);
  const bike = query.data?.find((each) => isSameLabel(each.name, name));
  const title = bike?.name ?? i18n.t('Bike');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!query.data) return <QueryFallback query={query} />;
  if (!bike && query.isFetching) return <Loading />;
  return (
    <Screen>
      {bike ? (
        <>
          <Section padded>
            <FigureGrid>
              <Figure label={i18n.t('Distance')} value={format.parts.distance(bike.distanceM)} />
              <Figure label={i18n.t('Trips')} value={format.parts.number(bike.trips)} />
            </FigureGrid>
          </Section>
          <Parts bike={bike} />
          <BikeActions {...bike} />
        </>
      ) : (
        <EmptyState
          icon={BikeIcon}
          title={i18n.t('No such bike')}
          message={i18n.t('It may have been renamed or removed.')}
        />
      )}
    </Screen>
  );
}

function BikeActions({ name, trips, startingM, isRetired }: GarageBike): ReactElement {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Bike'>>();
  const logbook = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const { symbol, inSi } = format.units.distance;

  const setStart = useAction(() =>
    dialogs.prompt({
      title: i18n.t('Starting distance'),
      message: i18n.t('What the bike had covered before its first trip here.'),
      label: i18n.t('Distance ({symbol})', { symbol }),
      inputMode: 'decimal',
      initialValue: asTypedNumber(startingM / inSi),
      validate: (typed) => (parseTypedNumber(typed || '0') === null ? i18n.t('Enter a number.') : null),
      save: async (typed) =>
        (await logbook.garage()).describe(name, { startingM: (parseTypedNumber(typed) ?? 0) * inSi }),
    }),
  );
  const retire = useAction(async (isRetired: boolean) =>
    (await logbook.garage()).describe(name, { isRetired }),
  );
  const rename = useAction(() =>
    dialogs.prompt({
      title: i18n.t('Rename bike'),
      message: i18n.t('Giving it the name of another bike makes the two one.'),
      label: i18n.t('Name'),
      initialValue: name,
      validate: whyNotAName,
      save: (typed) =>
        dialogs.showProgress(i18n.t('Renaming “{name}”', { name }), async (job) =>
          navigation.setParams({ name: await (await logbook.garage()).rename(name, typed, job) }),
        ),
    }),
  );
  const remove = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: i18n.t('Remove “{name}”?', { name }),
      message: i18n.t('Its parts go with it. Its trips stay, without a bike.'),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dialogs.showProgress(i18n.t('Removing “{name}”', { name }), async (job) => {
      await (await logbook.garage()).remove(name, job);
      navigation.goBack();
    });
  });

  return (
    <Section>
      {trips > 0 && (
        <Row
          icon={List}
          title={i18n.t('Show its trips')}
          chevron
          onPress={() => navigation.navigate('Trips', { bike: name })}
        />
      )}
      <Row
        icon={Gauge}
        title={i18n.t('Starting distance')}
        value={format.distance(startingM)}
        chevron
        onPress={setStart.run}
      />
      <Row icon={Pencil} title={i18n.t('Rename')} onPress={rename.run} />
      <SwitchRow
        icon={Archive}
        title={i18n.t('Retired')}
        subtitle={i18n.t('Keeps its trips, but is no longer offered and reminds of nothing.')}
        value={isRetired}
        onChange={retire.run}
      />
      <Row icon={Trash} title={i18n.t('Remove')} tone="danger" onPress={remove.run} />
    </Section>
  );
}
