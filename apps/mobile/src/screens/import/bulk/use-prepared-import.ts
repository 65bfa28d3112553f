import type { PreparedImport } from '@bike/logbook/import/bulk/bulk-import';
import { useCallback } from 'react';
import type { OfferedFile } from '../../../platform/offered-file';
import { useJob } from '../../../state/use-job';
import type { JobState, Work } from '../../../state/use-job';
import { useLogbook } from '../../../state/use-logbook';

/** Looks the files over. Leaving the screen lets go of them, unless their import has started. */
export function usePreparedImport(files: readonly OfferedFile[]): JobState<PreparedImport> {
  const bulkImport = useLogbook().imports.bulk;
  const prepare = useCallback<Work<PreparedImport>>(
    (job) => {
      const preparing = bulkImport.prepare(files, job);
      // What cannot be discarded now is deleted at the next launch.
      const discard = (): void =>
        void preparing.then((prepared) => prepared.discard()).catch(() => undefined);
      job.signal.addEventListener('abort', discard);
      return preparing;
    },
    [bulkImport, files],
  );
  return useJob(prepare);
}
