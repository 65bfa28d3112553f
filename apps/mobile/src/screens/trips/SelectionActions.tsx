import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { showToast } from '../../ui/toast';
import { useFormat } from '../../ui/use-format';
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
  const what = useFormat().count(tripIds.length, 'trip');
  const remove = useDeleteTrips(onDone);
  const chooseBike = useChooseBike(() => {
    showToast(`Changed the bike of ${what}`);
    onDone();
  });
  const isNone = tripIds.length === 0;
  return (
    <ButtonRow>
      <Button
        label="Bike"
        variant="secondary"
        size="small"
        disabled={isNone}
        busy={chooseBike.isBusy}
        onPress={() => chooseBike.run(tripIds)}
      />
      <Button
        label="Merge"
        variant="secondary"
        size="small"
        disabled={tripIds.length < 2}
        onPress={() => {
          onDone();
          navigation.navigate('Merge', { tripIds });
        }}
      />
      <Button
        label="Delete"
        variant="danger"
        size="small"
        disabled={isNone}
        busy={remove.isBusy}
        onPress={() => remove.run(tripIds, what)}
      />
    </ButtonRow>
  );
}
