import type { ExportedLibrary } from '@bike/logbook/export/export-everything';
import { useState } from 'react';
import { keepAwake } from '../../platform/keep-awake';
import { useJob } from '../../state/use-job';
import type { JobState, Work } from '../../state/use-job';
import { useLogbook } from '../../state/use-logbook';

/** Leaving the screen cancels the export. */
export function useExportEverything(): {
  state: JobState<ExportedLibrary>;
  start: () => void;
  cancel: () => void;
} {
  const { exports } = useLogbook();
  const [work, setWork] = useState<Work<ExportedLibrary> | null>(null);
  const exportAwake: Work<ExportedLibrary> = (job) => exports.exportEverything(job).finally(keepAwake());
  return { state: useJob(work), start: () => setWork(() => exportAwake), cancel: () => setWork(null) };
}
