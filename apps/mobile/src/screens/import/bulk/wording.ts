import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../../ui/use-format';

export function headlineOf({ state, problem, imported }: BulkImportStatus): string {
  if (problem) return state === 'undoing' ? i18n.t('Undoing is on hold') : i18n.t('The import is on hold');
  switch (state) {
    case 'running':
      return i18n.t('Importing');
    case 'undoing':
      return i18n.t('Undoing the import');
    case 'undone':
      return i18n.t('Import undone');
    case 'cancelled':
      return i18n.t('Import cancelled');
    case 'finished':
      return imported > 0
        ? i18n.t('{imported, plural, one {# trip} other {# trips}} imported', { imported })
        : i18n.t('Nothing new to import');
  }
}

export function progressOf(status: BulkImportStatus, format: Format): { fraction: number; detail: string } {
  const { state, total, imported, skipped, failed, undone } = status;
  const [done, all] = state === 'undoing' ? [undone, imported] : [imported + skipped + failed, total];
  return {
    fraction: done / all,
    detail: i18n.t('{done} of {total}', { done: format.number(done), total: format.number(all) }),
  };
}
