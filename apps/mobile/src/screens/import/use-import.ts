import { FileError } from '@bike/core/formats/file-error';
import type { ImportPreview } from '@bike/logbook/imports/preview';
import { explainImportFailure } from '@bike/logbook/imports/problems';
import type { Explanation } from '@bike/logbook/imports/problems';
import type { Logbook } from '@bike/logbook/logbook';
import type { Job } from '@bike/logbook/pace';
import { useEffect, useEffectEvent, useState } from 'react';
import { offerOf } from '../../platform/offered-file';
import type { OfferedFile } from '../../platform/offered-file';
import { useLogbook } from '../../state/use-logbook';

export type ImportSource = { readonly url: string } | { readonly files: readonly OfferedFile[] };

export type ImportState =
  | { readonly step: 'working'; readonly label: string; readonly fraction: number | null }
  | { readonly step: 'failed'; readonly failure: Explanation }
  | { readonly step: 'preview'; readonly preview: ImportPreview }
  | { readonly step: 'many'; readonly files: readonly OfferedFile[] };

/** Reads `source`. Changing it, or leaving the screen, cancels the work. Null while there is no source. */
export function useImport(
  source: ImportSource | null,
  onMany: (files: readonly OfferedFile[]) => void,
): ImportState | null {
  const logbook = useLogbook();
  const [latest, setLatest] = useState<{ source: ImportSource; state: ImportState } | null>(null);
  const passOn = useEffectEvent(onMany);

  useEffect(() => {
    if (!source) return;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (state: ImportState): void => {
      if (signal.aborted) return;
      if (state.step === 'many') passOn(state.files);
      else setLatest({ source, state });
    };
    const jobOf = (label: string): Job => ({
      signal,
      onProgress: (fraction) => show({ step: 'working', label, fraction }),
    });
    read(logbook, source, jobOf).then(show, (error: unknown) =>
      show({ step: 'failed', failure: explainImportFailure(error) }),
    );
    return () => controller.abort();
  }, [logbook, source]);

  if (!source) return null;
  if (latest?.source === source) return latest.state;
  return { step: 'working', label: 'url' in source ? DOWNLOADING : READING, fraction: null };
}

const DOWNLOADING = 'Downloading';
const READING = 'Reading the file';

async function read(
  { imports }: Logbook,
  source: ImportSource,
  jobOf: (label: string) => Job,
): Promise<ImportState> {
  const files =
    'url' in source ? [offerOf(await imports.download(source.url, jobOf(DOWNLOADING)))] : source.files;
  if (files.length > 1) return { step: 'many', files };
  try {
    return { step: 'preview', preview: await imports.preview(await files[0].open(), jobOf(READING)) };
  } catch (error) {
    if (error instanceof FileError && error.problem === 'archive') return { step: 'many', files };
    throw error;
  }
}
