import type { BulkResult } from '@bike/logbook/import/bulk/schema';
import { i18n } from '@bike/messages/i18n';
import type { Group } from '../../../ui/GroupedList';
import type { Format } from '../../../ui/use-format';

export type ReportLine = BulkResult & { readonly id: string };

/** What needs a look comes first. */
const titlesOf = (isUndone: boolean): Record<BulkResult['outcome'] | 'unclear', string> => ({
  unclear: i18n.t('Which sport are these?'),
  kept: i18n.t('Still in your trips'),
  failed: i18n.t('Failed'),
  'no-route': i18n.t('Skipped: no route'),
  'too-short': i18n.t('Skipped: too short'),
  'other-sport': i18n.t('Skipped: other sports'),
  duplicate: i18n.t('Skipped: already in your trips'),
  imported: isUndone ? i18n.t('Moved to Recently deleted') : i18n.t('Imported'),
});

export const asksForSport = ({ remarks }: BulkResult): boolean =>
  remarks?.some(({ code }) => code === 'sport-unclear') ?? false;

export function reportGroups(
  results: readonly BulkResult[],
  isUndone: boolean,
  format: Format,
): Group<ReportLine>[] {
  return Object.entries(titlesOf(isUndone))
    .map(([key, title]) => {
      const items = results
        .filter((result) => (!isUndone && asksForSport(result) ? 'unclear' : result.outcome) === key)
        .map((result) => ({ ...result, id: result.key }))
        .sort((a, b) => Number(b.remarks !== null) - Number(a.remarks !== null));
      return { key, title, detail: format.number(items.length), items };
    })
    .filter(({ items }) => items.length > 0);
}
