import type { BulkResult } from '@bike/logbook/import/bulk/schema';
import type { Group } from '../../../ui/GroupedList';
import type { Format } from '../../../ui/use-format';

export type ReportLine = BulkResult & { readonly id: string };

/** What needs a look comes first. */
const TITLES: Record<BulkResult['outcome'], string> = {
  failed: 'Failed',
  'no-route': 'Skipped: no route',
  'too-short': 'Skipped: too short',
  'other-sport': 'Skipped: other sports',
  duplicate: 'Skipped: already in your trips',
  imported: 'Imported',
};

export function reportGroups(
  results: readonly BulkResult[],
  isUndone: boolean,
  format: Format,
): Group<ReportLine>[] {
  return Object.entries(isUndone ? { ...TITLES, imported: 'Moved to Recently deleted' } : TITLES)
    .map(([key, title]) => {
      const items = results
        .filter(({ outcome }) => outcome === key)
        .map((result) => ({ ...result, id: result.key }))
        .sort((a, b) => Number(b.remarks !== null) - Number(a.remarks !== null));
      return { key, title, detail: format.number(items.length), items };
    })
    .filter(({ items }) => items.length > 0);
}
