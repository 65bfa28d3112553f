import type { TripFilter } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { useLayoutEffect, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { HeaderActions } from '../../ui/HeaderActions';
import { IconButton } from '../../ui/IconButton';
import { useFormat } from '../../ui/use-format';
import type { Selection } from './use-selection';

export function useTripsHeader(selection: Selection, filter: TripFilter): void {
  const navigation = useNavigation();
  const format = useFormat();
  useLayoutEffect(() => {
    navigation.setOptions({
      title: selection.ids
        ? i18n.t('{count, plural, other {# selected}}', { count: selection.ids.size })
        : i18n.t('Trips'),

      headerRight: () => (
        <HeaderActions>
          {selection.ids ? <SelectionButtons selection={selection} filter={filter} /> : <Destinations />}
        </HeaderActions>
      ),
    });
  }, [navigation, format, selection, filter]);
}

function Destinations(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon={ChartColumn}
        label={i18n.t('Overview')}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Overview', undefined, { pop: true, merge: true })}
      />
      <IconButton
        icon={Settings}
        label={i18n.t('Settings')}
        onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
      />
    </>
  );
}

function SelectionButtons({ selection, filter }: { selection: Selection; filter: TripFilter }): ReactElement {
  const { trips } = useLogbook();
  const selectAll = useAction(async () => selection.select(await trips.ids(filter)));
  return (
    <>
      <Button
        label={i18n.t('All')}
        accessibilityLabel={i18n.t('Select all')}
        variant="plain"
        size="small"
        onPress={selectAll.run}
      />
      <Button label={i18n.t('Done')} variant="plain" size="small" onPress={selection.end} />
    </>
  );
}
