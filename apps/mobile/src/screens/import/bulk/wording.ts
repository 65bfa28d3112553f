import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import type { Format } from '../../../ui/use-format';

export function headlineOf({ state, problem, imported }: BulkImportStatus, format: Format): string {
  if (problem) return state === 'undoing' ? 'Undoing is on hold' : 'The import is on hold';
  switch (state) {
    case 'running':
      return 'Importing';
    case 'undoing':
      return 'Undoing the import';
    case 'undone':
      return 'Import undone';
    case 'cancelled':
      return 'Import cancelled';
    case 'finished':
      return imported > 0 ? `${format.count(imported, 'trip')} imported` : 'Nothing new to import';
  }
}

export function progressOf(status: BulkImportStatus, format: Format): { fraction: number; detail: string } {
  const { state, total, imported, skipped, failed, undone } = status;
  const [done, all] = state === 'undoing' ? [undone, imported] : [imported + skipped + failed, total];
  return { fraction: done / all, detail: `${format.number(done)} of ${format.number(all)}` };
}
