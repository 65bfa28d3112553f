import { isDay } from '@bike/core/calendar/days';
import type { ListedTrip, TripFilter, TripOrder } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ButtonRow } from '../../ui/ButtonRow';
import { GroupedList } from '../../ui/GroupedList';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { BulkImportBanner } from '../import/bulk/BulkImportBanner';
import { RecordingBanner } from '../record/RecordingBanner';
import { FilterBanner } from './FilterBanner';
import { ListTools } from './ListTools';
import { SelectableTripRow } from './SelectableTripRow';
import { SelectionActions } from './SelectionActions';
import { ImportButton, RecordButton } from './StartButtons';
import { SwipeableTripRow } from './SwipeableTripRow';
import { useDeleteTrips } from './use-delete-trips';
import { useSelection } from './use-selection';
import { useTripGroups } from './use-trip-groups';
import { useTripsHeader } from './use-trips-header';

/** `from` and `to` are days as YYYY-MM-DD. All may come from a typed address. */
type TripsParams = { from?: string; to?: string; bike?: string } | undefined;

export function TripsScreen({ route }: StaticScreenProps<TripsParams>): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<TripOrder>('newest');
  const { from, to, bike } = route.params ?? {};
  const filter: TripFilter = {
    search: search.trim(),
    days: isDay(from) && isDay(to) ? { from, to } : undefined,
    bike: typeof bike === 'string' ? bike : undefined,
  };
  const { groups, isLibraryEmpty, query, showMore } = useTripGroups(filter, order);
  const selection = useSelection();
  const remove = useDeleteTrips();
  useTripsHeader(selection, filter);
  const rowActions = {
    onOpen: useLatestCallback(({ id }: ListedTrip) => navigation.navigate('TripDetail', { tripId: id })),
    onSelect: useLatestCallback(({ id }: ListedTrip) => selection.select([id])),
    onDelete: useLatestCallback(({ id, name }: ListedTrip) => remove.run([id], name)),
  };

  if (isLibraryEmpty) return <NoTripsYet />;

  function renderRow(trip: ListedTrip): ReactElement {
    const row = { trip, showsClimb: order === 'climb' };
    return selection.ids ? (
      <SelectableTripRow
        {...row}
        isSelected={selection.ids.has(trip.id)}
        onToggle={() => selection.toggle(trip.id)}
      />
    ) : (
      <SwipeableTripRow {...row} {...rowActions} />
    );
  }

  const footer = selection.ids ? (
    <SelectionActions tripIds={[...selection.ids]} onDone={selection.end} />
  ) : (
    <ButtonRow>
      <ImportButton />
      <RecordButton />
    </ButtonRow>
  );
  return (
    <Screen scroll={false} footer={(groups ?? query.error) && footer}>
      {groups ? (
        <GroupedList
          groups={groups}
          renderRow={renderRow}
          onEndReached={showMore}
          empty={
            <EmptyState
              icon={SearchX}
              title={i18n.t('No trips found')}
              message={
                search ? i18n.t('Try other words. Search looks at names, notes and start places.') : undefined
              }
            />
          }
          header={
            <>
              <RecordingBanner />
              <BulkImportBanner />
              <FilterBanner {...filter} />
              <ListTools
                {...{ search, order }}
                onSearch={setSearch}
                onOrder={setOrder}
                isSelecting={selection.ids !== null}
                onSelect={() => (selection.ids ? selection.end() : selection.select([]))}
              />
            </>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function NoTripsYet(): ReactElement {
  return (
    <Screen>
      <RecordingBanner />
      <BulkImportBanner />
      <EmptyState
        icon={Bike}
        title={i18n.t('No trips yet')}
        message={i18n.t(
          'Record your first ride, or bring earlier ones in from GPX, KML, FIT or a Strava export.',
        )}
      >
        <RecordButton />
        <ImportButton />
      </EmptyState>
    </Screen>
  );
}
