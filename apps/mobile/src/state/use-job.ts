import { fractionOf } from '@bike/logbook/pace';
import type { Job } from '@bike/logbook/pace';
import { useEffect, useState } from 'react';

export type Work<Result> = (job: Required<Job>) => Promise<Result>;

export type JobState<Result> =
  | { readonly step: 'idle' }
  | { readonly step: 'working'; readonly fraction: number | null }
  | { readonly step: 'failed'; readonly error: unknown }
  | { readonly step: 'ready'; readonly result: Result };

/** Runs long work for a screen. Passing other work or none, or leaving the screen, aborts its signal. */
export function useJob<Result>(work: Work<Result> | null): JobState<Result> {
  const [latest, setLatest] = useState<{ work: Work<Result>; state: JobState<Result> }>();

  useEffect(() => {
    if (!work) return;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (state: JobState<Result>): void => {
      if (!signal.aborted) setLatest({ work, state });
    };
    work({
      signal,
      onProgress: (progress) => show({ step: 'working', fraction: fractionOf(progress) }),
    }).then(
      (result) => show({ step: 'ready', result }),
      (error: unknown) => show({ step: 'failed', error }),
    );
    return () => controller.abort();
  }, [work]);

  if (!work) return { step: 'idle' };
  return latest?.work === work ? latest.state : { step: 'working', fraction: null };
}
