import { FileError } from '@bike/core/formats/file-error';
import type { ImportPreview, Leniency } from '@bike/logbook/import/preview';
import type { Logbook } from '@bike/logbook/logbook';
import type { Job } from '@bike/logbook/pace';
import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import { offerOf } from '../../platform/offered-file';
import type { OfferedFile } from '../../platform/offered-file';
import { useJob } from '../../state/use-job';
import type { JobState } from '../../state/use-job';
import { useLogbook } from '../../state/use-logbook';

export type ImportSource = { readonly url: string } | { readonly files: readonly OfferedFile[] };

/** One track to preview, or files that need the import of many. */
type Found =
  | { readonly preview: ImportPreview; readonly many?: never }
  | { readonly preview?: never; readonly many: readonly OfferedFile[] };

/** Downloads `source` if it is a link, and reads it. Changing it, or leaving the screen, cancels the work. */
export function useImport(
  source: ImportSource | null,
  leniency: Leniency,
): { state: JobState<Found>; label: string } {
  const { imports } = useLogbook();
  const link = source && 'url' in source ? source : null;
  const download = useJob(
    useMemo(
      () => link && (async (job: Job) => [offerOf(await imports.download(link.url, job))]),
      [imports, link],
    ),
  );
  const files =
    download.step === 'ready' ? download.result : source && 'files' in source ? source.files : null;
  const reading = useJob(
    useMemo(() => files && ((job: Job) => read(imports, files, job, leniency)), [imports, files, leniency]),
  );
  return download.step === 'working' || download.step === 'failed'
    ? { state: download, label: i18n.t('Downloading') }
    : { state: reading, label: i18n.t('Reading the file') };
}

async function read(
  imports: Logbook['imports'],
  files: readonly OfferedFile[],
  job: Job,
  leniency: Leniency,
): Promise<Found> {
  if (files.length > 1) return { many: files };
  try {
    return { preview: await imports.preview(await files[0].open(), job, leniency) };
  } catch (error) {
    if (error instanceof FileError && error.fault === 'archive') return { many: files };
    throw error;
  }
}
