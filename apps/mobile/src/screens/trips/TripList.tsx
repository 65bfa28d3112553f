import type { ListedTrip, TripFilter, TripOrder } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { GroupedList } from '../../ui/GroupedList';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { ServiceBanner } from '../bikes/ServiceBanner';
import { BulkImportBanner } from '../import/bulk/BulkImportBanner';
import { RecordingBanner } from '../record/RecordingBanner';
import { FilterBanner } from './FilterBanner';
import { ListTools } from './ListTools';
import { SelectableTripRow } from './SelectableTripRow';
import { SelectionActions } from './SelectionActions';
import { SwipeableTripRow } from './SwipeableTripRow';
import { useDeleteTrips } from './use-delete-trips';
import { useSelection } from './use-selection';
import { useTripGroups } from './use-trip-groups';
import { useTripsHeader } from './use-trips-header';

interface TripListProps {
  readonly title: string;
  readonly filter: TripFilter;
  /** In place of the list while there is not one trip of this kind. */
  readonly whenNone: ReactElement;
  readonly footer?: ReactElement;
}

/** Rides or routes, to search, sort, select and open. */
export function TripList({ title, whenNone, ...props }: TripListProps): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<TripOrder>('newest');
  const filter: TripFilter = { ...props.filter, search: search.trim() };
  const { groups, isLibraryEmpty, query, showMore } = useTripGroups(filter, order);
  const selection = useSelection();
  const remove = useDeleteTrips();
  useTripsHeader(title, selection, filter, groups !== undefined && !isLibraryEmpty);
  const rowActions = {
    onOpen: useLatestCallback(({ id }: ListedTrip) => navigation.navigate('TripDetail', { tripId: id })),
    onSelect: useLatestCallback(({ id }: ListedTrip) => selection.select([id])),
    onDelete: useLatestCallback(({ id, name }: ListedTrip) => remove.run([id], name)),
  };

  if (isLibraryEmpty)
    return (
      <Screen>
        <RecordingBanner />
        <BulkImportBanner />
        <ServiceBanner />
        {whenNone}
      </Screen>
    );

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
    props.footer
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
              <ServiceBanner />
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
