import type { TripFilter } from '@bike/logbook/trips/list';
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
      title: selection.ids ? `${format.number(selection.ids.size)} selected` : 'Trips',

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
        label="Overview"
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Overview', undefined, { pop: true, merge: true })}
      />
      <IconButton
        icon={Settings}
        label="Settings"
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
        label="All"
        accessibilityLabel="Select all"
        variant="plain"
        size="small"
        onPress={selectAll.run}
      />
      <Button label="Done" variant="plain" size="small" onPress={selection.end} />
    </>
  );
}
