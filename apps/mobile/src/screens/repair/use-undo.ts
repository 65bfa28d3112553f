import { REPAIR_TOPIC } from '@bike/logbook/repair/hints';
import type { PastRepair } from '@bike/logbook/repair/undo';
import { i18n } from '@bike/messages/i18n';
import { useShowTrip } from '../../navigation/use-show-trip';
import { useAction } from '../../state/use-action';
import type { Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { showToast } from '../../ui/toast';

/** The repair that made a trip, while it can be undone. */
export function useUndo(tripId: string): { past: PastRepair | null; undo: Action<[]> } {
  const logbook = useLogbook();
  const showTrip = useShowTrip();
  const { data } = useLogbookQuery({
    key: ['undoable-repair', tripId],
    topics: ['trips', REPAIR_TOPIC],
    read: ({ repair }) => repair.undoable(tripId),
  });
  const undo = useAction(async () => {
    const [original] = await logbook.repair.undo(tripId);
    showTrip(original.id);
    showToast(i18n.t('Repair undone'));
  });
  return { past: data ?? null, undo };
}
