import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Plus from 'lucide-react-native/icons/plus';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { useFormat } from '../../ui/use-format';

const NEW_BIKE = Symbol('new bike');
const NO_BIKE = Symbol('no bike');

type AskForBike = (
  current: string | null | undefined,
  assign: (name: string | null) => Promise<void>,
) => Promise<void>;

/** `current` is ticked. */
export function useAskForBike(): AskForBike {
  const { garage } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();

  async function choose(current?: string | null): Promise<string | symbol | null> {
    const known = (await (await garage()).bikes()).filter(
      ({ name, isRetired }) => !isRetired || name === current,
    );
    if (known.length === 0) return NEW_BIKE;
    return dialogs.choose<string | symbol>({
      title: i18n.t('Bike'),
      selected: current === null ? NO_BIKE : current,
      options: [
        ...known.map(({ name, distanceM }) => ({
          value: name,
          label: name,
          subtitle: format.distance(distanceM),
        })),
        { value: NO_BIKE, label: i18n.t('No bike') },
        { value: NEW_BIKE, label: i18n.t('New bike'), icon: Plus },
      ],
    });
  }

  return async (current, assign) => {
    const choice = await choose(current);
    if (choice === NEW_BIKE) {
      await dialogs.prompt({
        title: i18n.t('New bike'),
        label: i18n.t('Name'),
        placeholder: i18n.t('Gravel bike'),
        validate: whyNotAName,
        save: assign,
      });
    } else if (choice !== null) {
      await assign(typeof choice === 'string' ? choice : null);
    }
  };
}

/** Asks for a bike and puts it on the trips. `current` is ticked, where the trips share one. */
export function useChooseBike(
  onAssigned?: () => void,
): Action<[tripIds: readonly string[], current?: string | null]> {
  const { bikes } = useLogbook().trips;
  const dialogs = useDialogs();
  const askForBike = useAskForBike();
  return useAction((tripIds, current) =>
    askForBike(current, async (name) => {
      if (await dialogs.showProgress(i18n.t('Changing the bike'), (job) => bikes.assign(tripIds, name, job)))
        onAssigned?.();
    }),
  );
}
