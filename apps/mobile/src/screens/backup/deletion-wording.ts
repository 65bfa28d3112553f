import type { CloudReach } from '@bike/logbook/backup/sync/statuses';
import { i18n } from '@bike/messages/i18n';

/** What a question about deleting `count` trips must say of the cloud. */
export function cloudNotesOnDelete({ deleted, kept }: CloudReach, count: number): string[] {
  return [
    ...(deleted === 0
      ? []
      : [
          deleted === count
            ? i18n.t(
                '{count, plural, one {It is} other {They are}} also deleted from the cloud and from your other devices.',
                { count },
              )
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
          deleted === count
            ? i18n.t('{count, plural, one {It} other {They}} cannot be restored from the cloud either.', {
                count,
              })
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
    kept === count
      ? i18n.t(
          '{count, plural, one {Its copy in the cloud stays, and comes} other {Their copies in the cloud stay, and come}} back with Restore under Account.',
          { count },
        )
      : i18n.t(
          '{kept, plural, one {# of them stays in the cloud, and comes} other {# of them stay in the cloud, and come}} back with Restore under Account.',
          { kept },
        ),
  ];
}
