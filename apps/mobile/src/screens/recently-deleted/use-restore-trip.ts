import { i18n } from '@bike/messages/i18n';
import { useAction, type Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { cloudNotesOnDelete } from '../backup/deletion-wording';

/** Asks first where the ride is in the library already, as a copy or repaired. */
export function useRestoreTrip(): Action<[trip: { id: string; name: string }]> {
  const { trips, repair, backup } = useLogbook();
  const dialogs = useDialogs();
  return useAction(async ({ id, name }) => {
    const rivals = await repair.rivalsOf(id);
    const count = rivals.length;
    const cloudNotes = cloudNotesOnDelete(
      await backup.sync.reachOfDeleting(rivals.map((rival) => rival.id)),
      count,
    );
    const how =
      count === 0
        ? 'beside'
        : await dialogs.choose({
            title: i18n.t('You already have this ride'),
            message: i18n.t('It is in your trips as {names}.', {
              names: rivals.map((rival) => i18n.t('“{name}”', { name: rival.name })).join(', '),
            }),
            options: [
              {
                value: 'instead',
                label: i18n.t('Replace {count, plural, one {it} other {them}}', { count }),
                subtitle: [
                  i18n.t('{count, plural, one {It goes} other {They go}} to Recently deleted.', { count }),
                  ...cloudNotes,
                ].join(' '),
              },
              { value: 'beside', label: i18n.t('Keep both'), subtitle: i18n.t('The ride counts twice.') },
            ],
          });
    if (!how) return;
    await (how === 'instead' ? repair.restoreInstead(id) : trips.restore([id]));
    showToast(i18n.t('Restored “{name}”', { name }));
  });
}
