import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useChooseBike } from '../bikes/use-choose-bike';
import { useAskForTags } from '../tags/use-ask-for-tags';
import { useAddToTour } from '../tours/use-add-to-tour';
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
  const { tags } = useLogbook().trips;
  const dialogs = useDialogs();
  const askForTags = useAskForTags();
  const chooseTags = useAction(async () => {
    const shared = await tags.sharedBy(tripIds);
    await askForTags(shared, async (add) => {
      const change = { add, remove: shared };
      if (await dialogs.showProgress(i18n.t('Changing the tags'), (job) => tags.change(tripIds, change, job)))
        onDone();
    });
  });
  const addToTour = useAddToTour(onDone);
  const isNone = tripIds.length === 0;
  return (
    <>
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
          label={i18n.t('Tags')}
          variant="secondary"
          size="small"
          disabled={isNone}
          onPress={chooseTags.run}
        />
        <Button
          label={i18n.t('Tour')}
          variant="secondary"
          size="small"
          disabled={isNone}
          onPress={() => addToTour.run(tripIds)}
        />
      </ButtonRow>
      <ButtonRow>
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
    </>
  );
}
