import type { PreparedImport } from '@bike/logbook/archive/bulk-import';
import { explain } from '@bike/logbook/errors';
import { useEffect, useState } from 'react';
import type { OfferedFile } from '../../platform/offered-file';
import { useLogbook } from '../../state/use-logbook';

export type Preparation =
  | { readonly step: 'working'; readonly fraction: number | null }
  | { readonly step: 'failed'; readonly message: string }
  | { readonly step: 'ready'; readonly prepared: PreparedImport };

/** Looks the files over. Leaving the screen lets go of them, unless their import has started. */
export function usePreparedImport(files: readonly OfferedFile[]): Preparation {
  const { bulkImport } = useLogbook().archive;
  const [preparation, setPreparation] = useState<Preparation>({ step: 'working', fraction: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: Preparation): void => {
      if (!signal.aborted) setPreparation(next);
    };
    const preparing = bulkImport.prepare(files, {
      signal,
      onProgress: (fraction) => show({ step: 'working', fraction }),
    });
    preparing.then(
      (prepared) => show({ step: 'ready', prepared }),
      (error: unknown) => show({ step: 'failed', message: explain(error) }),
    );
    return () => {
      controller.abort();
      // What cannot be discarded now is deleted at the next launch.
      preparing.then((prepared) => prepared.discard()).catch(() => undefined);
    };
  }, [bulkImport, files]);

  return preparation;
}
