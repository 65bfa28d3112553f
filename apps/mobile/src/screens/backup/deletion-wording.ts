import type { CloudReach } from '@bike/logbook/backup/sync/statuses';
import { i18n } from '@bike/messages/i18n';

/** What a question about deleting `count` trips must say of the cloud. */
export function cloudNotesOnDelete({ deleted, kept }: CloudReach, count: number): string[] {
  return [
    ...(deleted === 0
      ? []
      : [
          count === 1
            ? i18n.t('It is also deleted from the cloud and from your other devices.')
            : i18n.t(
                '{deleted, plural, one {# of them is} other {# of them are}} also deleted from the cloud and from your other devices.',
                { deleted },
              ),
        ]),
    ...keptNotes(kept, count),
  ];
}

export function cloudNotesOnErase({ deleted, kept }: CloudReach, count: number): string[] {
  return [
    ...(deleted === 0
      ? []
      : [
          count === 1
            ? i18n.t('It cannot be restored from the cloud either.')
            : i18n.t(
                '{deleted, plural, one {# of them} other {# of them}} cannot be restored from the cloud either.',
                { deleted },
              ),
        ]),
    ...keptNotes(kept, count),
  ];
}

function keptNotes(kept: number, count: number): string[] {
  if (kept === 0) return [];
  return [
    count === 1
      ? i18n.t('Its copy in the cloud stays, and comes back with Restore under Account.')
      : i18n.t(
          '{kept, plural, one {# of them stays in the cloud, and comes} other {# of them stay in the cloud, and come}} back with Restore under Account.',
          { kept },
        ),
  ];
}
