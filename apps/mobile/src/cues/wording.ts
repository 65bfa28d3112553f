import type { Cue, DuePart, StorageProblem } from '@bike/logbook/cues/cue';
import { i18n } from '@bike/messages/i18n';
import { wordManoeuvre, wordTurn } from '@bike/messages/turns';

export interface CueWords {
  readonly title: string;
  readonly body: string;
}

/** For a notification or a banner. Null for a cue that needs no words, such as the answer to a press. */
export function wordsOf(cue: Cue): CueWords | null {
  switch (cue.kind) {
    case 'riding-while-paused':
      return {
        title: i18n.t('You are riding, but still paused'),
        body: i18n.t('Nothing is recorded until you press Resume.'),
      };
    case 'riding-while-stopped':
      return {
        title: i18n.t('You are riding, but pressed Stop'),
        body: i18n.t('Press Resume to go on. What you have ridden since Stop is kept.'),
      };
    case 'recording-died':
      return {
        title: i18n.t('Recording may have stopped'),
        body: i18n.t(
          'Nothing has been recorded for a few minutes. Open the app to check. The ride so far is safe.',
        ),
      };
    case 'storage-problem':
      return storageWords(cue.problem);
    case 'part-worn':
    case 'service-date':
      return serviceWords(cue.parts);
    case 'off-route':
      return { title: i18n.t('You have left the route'), body: i18n.t('Your ride is still being recorded.') };
    case 'back-on-route':
      return { title: i18n.t('Back on the route'), body: i18n.t('You are following it again.') };
    case 'turn':
      return { title: wordManoeuvre(cue.turn), body: wordTurn(cue.turn) };
    default:
      return null;
  }
}

export function serviceWords(parts: readonly DuePart[]): CueWords {
  return {
    title: i18n.t('{count, plural, one {Service is due} other {Service is due for # parts}}', {
      count: parts.length,
    }),
    body: parts.map(({ name, bike }) => `${name} · ${bike}`).join('\n'),
  };
}

export function storageWords(problem: StorageProblem): CueWords {
  return problem === 'disk-full'
    ? {
        title: i18n.t('Storage is full'),
        body: i18n.t(
          'What was recorded is safe. Free some space and leave this app open, and the rest is saved too.',
        ),
      }
    : {
        title: i18n.t('The ride cannot be written'),
        body: i18n.t('What was recorded is safe. Leave this app open: it holds the rest and keeps trying.'),
      };
}
