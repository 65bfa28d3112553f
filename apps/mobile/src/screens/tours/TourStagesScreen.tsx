import type { ListedTrip } from '@bike/logbook/trips/list';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { GroupedList } from '../../ui/GroupedList';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { searchFor, SearchField } from '../trips/SearchField';
import { SelectableTripRow } from '../trips/SelectableTripRow';
import { useTripGroups } from '../trips/use-trip-groups';
import { useTour } from './use-tour';

/** Each tick applies at once. */
export function TourStagesScreen({ route }: StaticScreenProps<{ tourId: string }>): ReactElement {
  const { tourId } = route.params;
  const navigation = useNavigation();
  const { tours } = useLogbook();
  const [kind, setKind] = useState<ListedTrip['kind']>('ride');
  const [search, setSearch] = useState('');
  const { groups, query, showMore } = useTripGroups({ kind, ...searchFor(search) }, 'newest');
  const tour = useTour(tourId).data;
  const chosen = new Set([...(tour?.rides ?? []), ...(tour?.routes ?? [])].map(({ id }) => id));
  const toggle = (id: string): void =>
    void tours()
      .then(({ add, takeOut }) => (chosen.has(id) ? takeOut : add)(tourId, [id]))
      .catch((error: unknown) => showToast(explain(error)));

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          label={i18n.t('Done')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tour', { tourId }))}
        />
      }
    >
      {groups ? (
        <GroupedList
          groups={groups}
          onEndReached={showMore}
          renderRow={(trip) => (
            <SelectableTripRow
              trip={trip}
              showsClimb={false}
              isSelected={chosen.has(trip.id)}
              onToggle={() => toggle(trip.id)}
            />
          )}
          empty={<EmptyState icon={SearchX} title={i18n.t('No trips found')} />}
          header={
            <>
              <SegmentedControl
                label={i18n.t('Show')}
                options={[
                  { value: 'ride', label: i18n.t('Trips') },
                  { value: 'route', label: i18n.t('Routes') },
                ]}
                value={kind}
                onChange={setKind}
              />
              <SearchField search={search} onSearch={setSearch} />
            </>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
