import type { DeletedTrip } from '@bike/logbook/trips/queries';
import { i18n } from '@bike/messages/i18n';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { cloudNotesOnErase } from '../backup/deletion-wording';
import { useRestoreTrip } from './use-restore-trip';

interface DeletedActions {
  /** Asks whether to restore or erase one trip. */
  readonly offer: Action<[trip: DeletedTrip]>;
  readonly restoreAll: Action<[]>;
  readonly eraseAll: Action<[]>;
}

export function useDeletedActions(): DeletedActions {
  const { trips, repair, backup } = useLogbook();
  const dialogs = useDialogs();

  const restoreTrip = useRestoreTrip();

  async function restoreAll(ids: readonly string[]): Promise<void> {
    let count = 0;
    const during = i18n.t('Restoring {count, plural, one {# trip} other {# trips}}', { count: ids.length });
    if (!(await dialogs.showProgress(during, async (job) => (count = await repair.restoreOnce(ids, job)))))
      return;
    const left = ids.length - count;
    showToast(
      left === 0
        ? i18n.t('Restored {count, plural, one {# trip} other {# trips}}', { count })
        : i18n.t(
            'Restored {count, plural, one {# trip} other {# trips}}. {left, plural, one {# stays, since you have that ride} other {# stay, since you have those rides}} already.',
            { count, left },
          ),
    );
  }

  async function erase(ids: readonly string[], name?: string): Promise<void> {
    const count = ids.length;
    const [title, during] = name
      ? [i18n.t('Erase “{name}” for good?', { name }), i18n.t('Erasing “{name}”', { name })]
      : [
          i18n.t('Erase {count, plural, one {# trip} other {# trips}} for good?', { count }),
          i18n.t('Erasing {count, plural, one {# trip} other {# trips}}', { count }),
        ];
    const notes = cloudNotesOnErase(await backup.sync.reachOfDeleting(ids), count);
    const question = { title, message: [i18n.t('This cannot be undone.'), ...notes].join(' ') };
    if (await dialogs.confirm({ ...question, confirmLabel: i18n.t('Erase'), destructive: true }))
      await dialogs.showProgress(during, (job) => trips.erase(ids, job));
  }

  return {
    offer: useAction(async ({ id, name }) => {
      const chosen = await dialogs.choose({
        title: name,
        options: [
          { value: 'restore', label: i18n.t('Restore'), icon: Undo },
          { value: 'erase', label: i18n.t('Erase now'), icon: Trash, destructive: true },
        ],
      });
      if (chosen === 'restore') restoreTrip.run({ id, name });
      if (chosen === 'erase') await erase([id], name);
    }),
    restoreAll: useAction(async () => {
      const ids = await trips.deletedIds();
      const title = i18n.t('Restore {count, plural, one {# trip} other {# trips}}?', { count: ids.length });
      if (await dialogs.confirm({ title, confirmLabel: i18n.t('Restore') })) await restoreAll(ids);
    }),
    eraseAll: useAction(async () => erase(await trips.deletedIds())),
  };
}
