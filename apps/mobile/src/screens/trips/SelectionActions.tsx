import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { showToast } from '../../ui/toast';
import { useChooseBike } from '../bikes/use-choose-bike';
import { useDeleteTrips } from './use-delete-trips';

export function SelectionActions({
  tripIds,
  onDone,
}: {
  tripIds: string[];
  onDone: () => void;
}): ReactElement {
  const navigation = useNavigation();

  const remove = useDeleteTrips(onDone);
  const chooseBike = useChooseBike(() => {
    showToast(
      i18n.t('Changed the bike of {count, plural, one {# trip} other {# trips}}', { count: tripIds.length }),
    );
    onDone();
  });
  const isNone = tripIds.length === 0;
  return (
    <ButtonRow>
      <Button
        label={i18n.t('Bike')}
        variant="secondary"
        size="small"
        disabled={isNone}
        busy={chooseBike.isBusy}
        onPress={() => chooseBike.run(tripIds)}
      />
      <Button
        label={i18n.t('Merge')}
        variant="secondary"
        size="small"
        disabled={tripIds.length < 2}
        onPress={() => {
          onDone();
          navigation.navigate('Merge', { tripIds });
        }}
      />
      <Button
        label={i18n.t('Delete')}
        variant="danger"
        size="small"
        disabled={isNone}
        busy={remove.isBusy}
        onPress={() => remove.run(tripIds)}
      />
    </ButtonRow>
  );
}
