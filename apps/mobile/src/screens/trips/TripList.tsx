import type { ListedTrip, TripFilter, TripOrder } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../ui/Button';
import { GroupedList } from '../../ui/GroupedList';
import { lazyComponent } from '../../ui/lazy-component';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { size, space, useTheme } from '../../ui/theme';
import { ServiceBanner } from '../bikes/ServiceBanner';
import { BulkImportBanner } from '../import/bulk/BulkImportBanner';
import { RecordingBanner } from '../record/RecordingBanner';
import { FilterBanner } from './FilterBanner';
import { FilterTotals } from './FilterTotals';
import { isByDate } from './groups';
import { ListTools } from './ListTools';
import { isNarrowed, type Narrowing } from './narrowing';
import { searchFor } from './SearchField';
import { SelectableTripRow } from './SelectableTripRow';
import { SelectionActions } from './SelectionActions';
import { SwipeableTripRow } from './SwipeableTripRow';
import { TableHead, TableRow, useIsTable } from './TripTable';
import { useDeleteTrips } from './use-delete-trips';
import { useSelection } from './use-selection';
import { useTripGroups } from './use-trip-groups';
import { useTripsHeader } from './use-trips-header';

const FilterChips = lazyComponent(
  async () => (await import('./FilterChips')).FilterChips,
  <View style={{ height: size.touch - space.sm }} />,
);
const TripPreview = lazyComponent(async () => (await import('./TripPreview')).TripPreview);

interface TripListProps {
  readonly title: string;
  readonly filter: TripFilter;
  /** In place of the list while there is not one trip of this kind. */
  readonly whenNone: ReactElement;
  readonly footer?: ReactElement;
}

/** Rides or routes, to search, filter, sort, select and open. On a laptop, a table with a preview. */
export function TripList({ title, whenNone, ...props }: TripListProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isTable = useIsTable();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<TripOrder>('newest');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [fromYear, setFromYear] = useState<number>();
  const [pressedId, setPressedId] = useState<string>();
  const { bike = props.filter.bike, tag = props.filter.tag } = narrowing;
  const filter: TripFilter = { ...props.filter, ...narrowing, bike, tag, ...searchFor(search) };
  const { groups, isLibraryEmpty, query, showMore } = useTripGroups(filter, order, fromYear);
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

  const listed = groups?.flatMap(({ items }) => items) ?? [];
  const previewed = listed.find(({ id }) => id === pressedId) ?? listed.at(0);
  // A search looks everywhere, wherever the rider had jumped to.
  const fromTop =
    <Value,>(set: (value: Value) => void) =>
    (value: Value): void => {
      set(value);
      setFromYear(undefined);
    };
  const clear = isNarrowed(narrowing) ? () => setNarrowing({}) : undefined;

  function pressInTable(trip: ListedTrip): void {
    if (selection.ids) selection.toggle(trip.id);
    else if (trip.id === pressedId) rowActions.onOpen(trip);
    setPressedId(trip.id);
  }

  function renderRow(trip: ListedTrip): ReactElement {
    const isSelected = selection.ids?.has(trip.id);
    if (isTable)
      return (
        <TableRow
          {...{ trip, isSelected }}
          isPreviewed={trip === previewed}
          onPress={() => pressInTable(trip)}
        />
      );
    const row = { trip, showsClimb: order === 'climb' };
    return isSelected === undefined ? (
      <SwipeableTripRow {...row} {...rowActions} />
    ) : (
      <SelectableTripRow {...row} isSelected={isSelected} onToggle={() => selection.toggle(trip.id)} />
    );
  }

  const footer = selection.ids ? (
    <SelectionActions tripIds={[...selection.ids]} onDone={selection.end} />
  ) : (
    props.footer
  );
  return (
    <View style={styles.panes}>
      <Screen scroll={false} footer={(groups ?? query.error) && footer}>
        {groups ? (
          <GroupedList
            isFullWidth={isTable}
            groups={groups}
            renderRow={renderRow}
            onEndReached={showMore}
            empty={
              <EmptyState
                icon={SearchX}
                title={i18n.t('No trips found')}
                message={
                  search
                    ? i18n.t('Try other words. Search looks at names, notes, tags, towns and months.')
                    : undefined
                }
              >
                {clear && <Button label={i18n.t('Clear filters')} variant="secondary" onPress={clear} />}
              </EmptyState>
            }
            header={
              <>
                <RecordingBanner />
                <BulkImportBanner />
                <ServiceBanner />
                <FilterBanner {...props.filter} />
                <ListTools
                  {...{ search, order }}
                  onSearch={fromTop(setSearch)}
                  onOrder={fromTop(setOrder)}
                  isSelecting={selection.ids !== null}
                  onSelect={() => (selection.ids ? selection.end() : selection.select([]))}
                />
                <FilterChips
                  kind={filter.kind}
                  narrowing={narrowing}
                  onNarrow={fromTop(setNarrowing)}
                  jump={isByDate(order) ? { year: fromYear, to: setFromYear } : null}
                />
                {isNarrowed(filter) && listed.length > 0 && <FilterTotals filter={filter} onClear={clear} />}
                {isTable && previewed && <TableHead order={order} onOrder={fromTop(setOrder)} />}
              </>
            }
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
      {isTable && (
        <View
          testID="trip-preview"
          style={[styles.preview, { backgroundColor: colors.background, borderColor: colors.separator }]}
        >
          {previewed && <TripPreview tripId={previewed.id} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  preview: { width: '34%', maxWidth: 520, borderLeftWidth: StyleSheet.hairlineWidth },
});
