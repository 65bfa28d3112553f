import type { Planner } from '@bike/logbook/routes/planner';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAction } from '../../state/use-action';
import type { Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { useFormat } from '../../ui/use-format';
import { suggestName } from './route-name';

/** Asks for a name and opens the saved route. Leaving with `isChanged` asks first. */
export function useSavePlan(planner: Planner, isChanged: boolean): Action<[]> {
  const { placeNamer } = useLogbook();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const format = useFormat();
  const [savedId, setSavedId] = useState<string | null>(null);

  usePreventRemove(isChanged && savedId === null, ({ data }) => {
    const question = { title: i18n.t('Discard this route?'), message: i18n.t('It has not been saved.') };
    void dialogs
      .confirm({ ...question, confirmLabel: i18n.t('Discard'), destructive: true })
      .then((isSure) => isSure && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (savedId !== null) navigation.dispatch(StackActions.replace('TripDetail', { tripId: savedId }));
  }, [navigation, savedId]);

  return useAction(async () => {
    const { sketch, route } = planner.current();
    let tripId: string | null = null;
    await dialogs.prompt({
      title: i18n.t('Save route'),
      label: i18n.t('Name'),
      initialValue: await suggestName(placeNamer, sketch, format.distance(route?.distanceM, 0)),
      validate: whyNotAName,
      save: async (name) => (tripId = (await planner.save(name)).id),
    });
    setSavedId(tripId);
  });
}
