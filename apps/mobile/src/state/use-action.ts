import { explain } from '@bike/messages/explain';
import { useRef, useState } from 'react';
import { showToast } from '../ui/toast';

export interface Action<Args extends unknown[]> {
  readonly run: (...args: Args) => void;
  readonly isBusy: boolean;
}

/** For what a tap starts. A second tap is ignored while it runs, and a failure is shown, by default as a toast. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (message: string) => void = showToast,
): Action<Args> {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function perform(args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      onFailure(explain(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void perform(args), isBusy };
}
