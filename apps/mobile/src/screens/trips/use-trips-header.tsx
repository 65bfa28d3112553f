import type { TripFilter } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { HeaderActions } from '../../ui/HeaderActions';
import { EnterRideButton, ImportButton } from './StartButtons';
import type { Selection } from './use-selection';

/** On a narrower phone the longer languages would run into the title. */
const WORDED_IMPORT_FROM_PT = 360;

export function useTripsHeader(
  title: string,
  selection: Selection,
  filter: TripFilter,
  hasTrips: boolean,
): void {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < WORDED_IMPORT_FROM_PT;
  useLayoutEffect(() => {
    navigation.setOptions({
      title: selection.ids
        ? i18n.t('{count, plural, other {# selected}}', { count: selection.ids.size })
        : title,
      headerRight: () => (
        <HeaderActions>
          {selection.ids ? (
            <SelectionButtons selection={selection} filter={filter} />
          ) : (
            hasTrips && (
              <>
                <Button
                  label={i18n.t('Tours')}
                  variant="plain"
                  size="small"
                  onPress={() => navigation.navigate('Tours')}
                />
                <ImportButton variant="plain" size="small" isIcon={isNarrow} />
                {filter.kind === 'ride' && <EnterRideButton isIcon />}
              </>
            )
          )}
        </HeaderActions>
      ),
    });
  }, [navigation, title, selection, filter, hasTrips, isNarrow]);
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
