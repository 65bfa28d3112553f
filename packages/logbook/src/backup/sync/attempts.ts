import { failedWith } from '../client/cloud-store.ts';
import { problemOf } from '../../errors.ts';
import type { Problem } from '../../problems.ts';
import { throwIfCancelled } from '../../pace.ts';
import type { SyncSession } from './session.ts';

/** One transfer that gets no answer may be that object's fault. This many in a row are the connection's. */
const MAX_SILENCES = 3;
const STOPS_ALL: readonly Problem['code'][] = [
  'disk-full',
  'session_ended',
  'unauthorized',
  'backup-locked',
  'encryption-undone',
];

/** Runs the steps of a long job, so that one which fails holds up no other. */
export interface Attempts {
  /** Gives null for a step that failed. Throws when no later step could succeed. */
  run<Result>(step: () => Promise<Result>): Promise<Result | null>;
  readonly failures: readonly unknown[];
}

export function startAttempts(session: SyncSession): Attempts {
  const failures: unknown[] = [];
  let silences = 0;
  return {
    failures,
    async run(step) {
      throwIfCancelled(session);
      try {
        const result = await step();
        silences = 0;
        return result;
      } catch (error) {
        silences = failedWith(error, 'unreachable') ? silences + 1 : 0;
        if (silences === MAX_SILENCES || STOPS_ALL.includes(problemOf(error).code)) throw error;
        throwIfCancelled(session);
        failures.push(error);
        return null;
      }
    },
  };
}
