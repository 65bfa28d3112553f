import type { ExportedLibrary } from '@bike/logbook/archive/export-everything';
import { explain } from '@bike/logbook/errors';
import { useEffect, useState } from 'react';
import { keepAwake } from '../../platform/keep-awake';
import { useLogbook } from '../../state/use-logbook';

export type ExportState =
  | { readonly step: 'idle' }
  | { readonly step: 'working'; readonly fraction: number | null }
  | { readonly step: 'failed'; readonly message: string }
  | { readonly step: 'ready'; readonly exported: ExportedLibrary };

/** Leaving the screen cancels the export. */
export function useExportEverything(): { state: ExportState; start: () => void; cancel: () => void } {
  const { archive } = useLogbook();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const isWorking = state.step === 'working';

  useEffect(() => {
    if (!isWorking) return;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: ExportState): void => {
      if (!signal.aborted) setState(next);
    };
    const letSleep = keepAwake();
    archive.exportEverything({ signal, onProgress: (fraction) => show({ step: 'working', fraction }) }).then(
      (exported) => show({ step: 'ready', exported }),
      (error: unknown) => show({ step: 'failed', message: explain(error) }),
    );
    return () => {
      controller.abort();
      letSleep();
    };
  }, [archive, isWorking]);

  return {
    state,
    start: () => setState({ step: 'working', fraction: 0 }),
    cancel: () => setState({ step: 'idle' }),
  };
}
