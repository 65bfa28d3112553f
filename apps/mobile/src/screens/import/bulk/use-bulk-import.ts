import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import { BULK_IMPORT_TOPIC } from '@bike/logbook/import/bulk/topic';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../../state/use-logbook-query';

export function useBulkImport(): UseQueryResult<BulkImportStatus | null> {
  return useLogbookQuery({
    key: ['bulk-import-status'],
    topics: [BULK_IMPORT_TOPIC],
    read: ({ imports }) => imports.bulk.status(),
  });
}
