import type { DeletedTrip } from '@bike/logbook/trips/queries';
import type { DeletionReason } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { GroupedList } from '../../ui/GroupedList';
import { Icon } from '../../ui/Icon';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TripRow } from '../trips/TripRow';
import { useGrowingLimit } from '../trips/use-growing-limit';
import { useDeletedActions } from './use-deleted-actions';

const reasons = (): Readonly<Record<DeletionReason, string>> => ({
  deleted: i18n.t('Deleted'),
  repaired: i18n.t('The original of a repair'),
  conflict: i18n.t('Replaced by a newer change from another device'),
  deletedElsewhere: i18n.t('Deleted on another device'),
});

export function RecentlyDeletedScreen(_: StaticScreenProps<undefined>): ReactElement {
  const actions = useDeletedActions();
  const [limit, growPast] = useGrowingLimit();
  const query = useLogbookQuery({
    key: ['deleted-trips', limit],
    topics: ['trips'],
    read: ({ trips }) => trips.deleted(limit),
    keepPrevious: true,
  });
  const page = query.data;

  if (!page?.items.length) {
    return (
      <Screen>
        {page ? (
          <EmptyState
            icon={Trash}
            title={i18n.t('Nothing deleted')}
            message={i18n.t('A trip that you delete waits here for 30 days, so that you can restore it.')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const renderRow = (trip: DeletedTrip): ReactElement => (
    <TripRow
      trip={trip}
      note={i18n.t('{reason} · {days, plural, one {# day} other {# days}} left', {
        reason: reasons()[trip.because],
        days: trip.daysLeft,
      })}
      trailing={<Icon icon={Ellipsis} color="accent" />}
      onPress={() => actions.offer.run(trip)}
    />
  );
  return (
    <Screen
      scroll={false}
      footer={
        <ButtonRow>
          <Button
            label={i18n.t('Restore all')}
            variant="secondary"
            busy={actions.restoreAll.isBusy}
            onPress={actions.restoreAll.run}
          />
          <Button
            label={i18n.t('Erase all')}
            variant="plainDanger"
            busy={actions.eraseAll.isBusy}
            onPress={actions.eraseAll.run}
          />
        </ButtonRow>
      }
    >
      <GroupedList
        groups={[{ key: 'deleted', items: page.items }]}
        renderRow={renderRow}
        onEndReached={() => growPast(page)}
        header={
          <Text variant="footnote" color="secondary">
            {i18n.t('Trips are erased for good after 30 days. Tap one to restore it, or to erase it now.')}
          </Text>
        }
      />
    </Screen>
  );
}
