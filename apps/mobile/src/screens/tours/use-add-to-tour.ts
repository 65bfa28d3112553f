import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Plus from 'lucide-react-native/icons/plus';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs, type Dialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

const NEW_TOUR = Symbol('new tour');

export const askForNewTour = (dialogs: Dialogs, save: (name: string) => Promise<unknown>): Promise<unknown> =>
  dialogs.prompt({ title: i18n.t('New tour'), label: i18n.t('Name'), validate: whyNotAName, save });

export function useAddToTour(onAdded?: () => void): Action<[tripIds: readonly string[]]> {
  const logbook = useLogbook();
  const dialogs = useDialogs();
  return useAction(async (tripIds) => {
    const tours = await logbook.tours();
    async function addTo({ id, name }: { id: string; name: string }): Promise<void> {
      if (!(await dialogs.showProgress(i18n.t('Adding to the tour'), (job) => tours.add(id, tripIds, job))))
        return;
      showToast(i18n.t('Added to “{name}”', { name }));
      onAdded?.();
    }
    const known = await tours.list();
    const choice =
      known.length === 0
        ? NEW_TOUR
        : await dialogs.choose<(typeof known)[number] | typeof NEW_TOUR>({
            title: i18n.t('Add to a tour'),
            options: [
              ...known.map((tour) => ({ value: tour, label: tour.name })),
              { value: NEW_TOUR, label: i18n.t('New tour'), icon: Plus },
            ],
          });
    if (choice === NEW_TOUR)
      await askForNewTour(dialogs, async (name) => addTo({ id: await tours.create(name), name }));
    else if (choice) await addTo(choice);
  });
}
