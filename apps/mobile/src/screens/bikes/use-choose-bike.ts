import { nameProblem } from '@bike/logbook/trips/labels';
import Plus from 'lucide-react-native/icons/plus';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { useFormat } from '../../ui/use-format';

const NEW_BIKE = Symbol('new bike');
const NO_BIKE = Symbol('no bike');

/** Asks for a bike and puts it on the trips. `current` is ticked, where the trips share one. */
export function useChooseBike(
  onAssigned?: () => void,
): Action<[tripIds: readonly string[], current?: string | null]> {
  const { bikes } = useLogbook().trips;
  const dialogs = useDialogs();
  const format = useFormat();

  async function choose(current?: string | null): Promise<string | symbol | null> {
    const known = await bikes.list();
    if (known.length === 0) return NEW_BIKE;
    return dialogs.choose<string | symbol>({
      title: 'Bike',
      selected: current === null ? NO_BIKE : current,
      options: [
        ...known.map(({ name, distanceM }) => ({
          value: name,
          label: name,
          subtitle: format.distance(distanceM),
        })),
        { value: NO_BIKE, label: 'No bike' },
        { value: NEW_BIKE, label: 'New bike', icon: Plus },
      ],
    });
  }

  return useAction(async (tripIds, current) => {
    async function assign(name: string | null): Promise<void> {
      if (await dialogs.showProgress('Changing the bike', (job) => bikes.assign(tripIds, name, job)))
        onAssigned?.();
    }
    const choice = await choose(current);
    if (choice === NEW_BIKE) {
      await dialogs.prompt({
        title: 'New bike',
        label: 'Name',
        placeholder: 'Gravel bike',
        validate: nameProblem,
        save: assign,
      });
    } else if (choice !== null) {
      await assign(typeof choice === 'string' ? choice : null);
    }
  });
}
