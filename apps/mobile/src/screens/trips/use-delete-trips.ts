import { i18n } from '@bike/messages/i18n';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { cloudNotesOnDelete } from '../backup/deletion-wording';

/** Asks first. A trip that was chosen by its `name` is called by it. Others are counted. */
export function useDeleteTrips(onDeleted?: () => void): Action<[tripIds: readonly string[], name?: string]> {
  const { trips, backup } = useLogbook();
  const dialogs = useDialogs();
  return useAction(async (tripIds, name) => {
    const count = tripIds.length;
    const [title, during] = name
      ? [i18n.t('Delete “{name}”?', { name }), i18n.t('Deleting “{name}”', { name })]
      : [
          i18n.t('Delete {count, plural, one {# trip} other {# trips}}?', { count }),
          i18n.t('Deleting {count, plural, one {# trip} other {# trips}}', { count }),
        ];
    const isSure = await dialogs.confirm({
      title,
      message: [
        ...cloudNotesOnDelete(await backup.sync.reachOfDeleting(tripIds), count),
        i18n.t(
          'You can restore {count, plural, one {it} other {them}} for 30 days from Recently deleted, in Settings.',
          { count },
        ),
      ].join(' '),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!isSure) return;
    const isDone = await dialogs.showProgress(during, (job) => trips.remove(tripIds, job));
    showToast(
      isDone ? i18n.t('Moved to Recently deleted') : i18n.t('Stopped. Some are in Recently deleted.'),
    );
    onDeleted?.();
  });
}
