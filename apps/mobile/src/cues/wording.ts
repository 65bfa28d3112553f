import type { Cue, StorageProblem } from '@bike/logbook/cues/cue';

export interface CueWords {
  readonly title: string;
  readonly body: string;
}

/** For a notification or a banner. Null for a cue that needs no words, such as the answer to a press. */
export function wordsOf(cue: Cue): CueWords | null {
  switch (cue.kind) {
    case 'riding-while-paused':
      return {
        title: 'You are riding, but still paused',
        body: 'Nothing is recorded until you press Resume.',
      };
    case 'riding-while-stopped':
      return {
        title: 'You are riding, but pressed Stop',
        body: 'Press Resume to go on. What you have ridden since Stop is kept.',
      };
    case 'recording-died':
      return {
        title: 'Recording may have stopped',
        body: 'No good position has arrived for a few minutes. Open the app to check. The ride so far is safe.',
      };
    case 'storage-problem':
      return storageWords(cue.problem);
    case 'off-route':
      return { title: 'You have left the route', body: 'Your ride is still being recorded.' };
    case 'back-on-route':
      return { title: 'Back on the route', body: 'You are following it again.' };
    default:
      return null;
  }
}

export function storageWords(problem: StorageProblem): CueWords {
  return problem === 'disk-full'
    ? {
        title: 'Storage is full',
        body: 'What was recorded is safe. Free some space and leave this app open, and the rest is saved too.',
      }
    : {
        title: 'The ride cannot be written',
        body: 'What was recorded is safe. Leave this app open: it holds the rest and keeps trying.',
      };
}
