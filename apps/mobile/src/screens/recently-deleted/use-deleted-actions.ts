import type { DeletedTrip } from '@bike/logbook/trips/queries';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useFormat } from '../../ui/use-format';

interface DeletedActions {
  /** Asks whether to restore or erase one trip. */
  readonly offer: Action<[trip: DeletedTrip]>;
  readonly restoreAll: Action<[]>;
  readonly eraseAll: Action<[]>;
}

export function useDeletedActions(): DeletedActions {
  const { trips } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();

  async function restore(ids: readonly string[], what: string): Promise<void> {
    if (await dialogs.showProgress(`Restoring ${what}`, (job) => trips.restore(ids, job)))
      showToast(`Restored ${what}`);
  }

  async function erase(ids: readonly string[], what: string): Promise<void> {
    const question = { title: `Erase ${what} for good?`, message: 'This cannot be undone.' };
    if (await dialogs.confirm({ ...question, confirmLabel: 'Erase', destructive: true }))
      await dialogs.showProgress(`Erasing ${what}`, (job) => trips.erase(ids, job));
  }

  return {
    offer: useAction(async ({ id, name }) => {
      const chosen = await dialogs.choose({
        title: name,
        options: [
          { value: restore, label: 'Restore', icon: Undo },
          { value: erase, label: 'Erase now', icon: Trash, destructive: true },
        ],
      });
      await chosen?.([id], `“${name}”`);
    }),
    restoreAll: useAction(async () => {
      const ids = await trips.deletedIds();
      const what = format.count(ids.length, 'trip');
      if (await dialogs.confirm({ title: `Restore ${what}?`, confirmLabel: 'Restore' }))
        await restore(ids, what);
    }),
    eraseAll: useAction(async () => {
      const ids = await trips.deletedIds();
      await erase(ids, format.count(ids.length, 'trip'));
    }),
  };
}
