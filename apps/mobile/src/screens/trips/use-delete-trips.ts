import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

/** Asks first. `what` names the trips in the question. */
export function useDeleteTrips(onDeleted?: () => void): Action<[tripIds: readonly string[], what: string]> {
  const { trips } = useLogbook();
  const dialogs = useDialogs();
  return useAction(async (tripIds, what) => {
    const isSure = await dialogs.confirm({
      title: `Delete ${what}?`,
      message: `You can restore ${tripIds.length === 1 ? 'it' : 'them'} for 30 days from Recently deleted, in Settings.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    const isDone = await dialogs.showProgress(`Deleting ${what}`, (job) => trips.remove(tripIds, job));
    showToast(isDone ? 'Moved to Recently deleted' : 'Stopped. Some are in Recently deleted.');
    onDeleted?.();
  });
}
