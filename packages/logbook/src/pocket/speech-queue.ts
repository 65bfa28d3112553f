import type { Clock } from '../clock.ts';
import { topicOf } from '../cues/cue.ts';
import type { CueTopic } from '../cues/cue.ts';
import type { Announcement } from './ports.ts';

type Topic = CueTopic | 'figures';

/** How long news may wait. What keeps less long is said first. */
const KEEPS_S: Partial<Record<Topic, number>> = {
  radar: 3,
  turn: 6,
  state: 8,
  route: 12,
  lap: 20,
  figures: 30,
};
const WARNINGS_KEEP_S = 15;
/** News that keeps no longer than this cuts short what could have waited. */
const URGENT_S = 6;
/** An engine that has died never reports the end. */
const LONGEST_SPEECH_MS = 25_000;

interface Entry {
  readonly announcement: Announcement;
  readonly topic: Topic;
  readonly keepsS: number;
  readonly sinceMs: number;
}

export interface SpeechQueue {
  /** It replaces what is waiting of its topic. */
  add(announcement: Announcement): void;
  withdraw(topic: Topic): void;
  silence(): void;
  /** For each fix, since Android's timers stand still in the background. */
  keepMoving(): void;
}

/** Says one thing at a time, and drops what has gone stale meanwhile. */
export function createSpeechQueue(
  clock: Clock,
  say: (announcement: Announcement, signal: AbortSignal) => Promise<void>,
): SpeechQueue {
  let waiting: Entry[] = [];
  let speaking: (Entry & { readonly control: AbortController }) | null = null;
  const ageMs = ({ sinceMs }: Entry): number => Math.abs(clock.nowMs() - sinceMs);

  function keepMoving(): void {
    if (speaking && ageMs(speaking) < LONGEST_SPEECH_MS) return;
    speaking?.control.abort();
    speaking = null;
    waiting = waiting
      .filter((entry) => ageMs(entry) <= 1000 * entry.keepsS)
      .sort((a, b) => a.keepsS - b.keepsS);
    const next = waiting.shift();
    if (next) void speak(next);
  }

  async function speak(entry: Entry): Promise<void> {
    const control = new AbortController();
    speaking = { ...entry, control, sinceMs: clock.nowMs() };
    const cancel = clock.after(LONGEST_SPEECH_MS, keepMoving);
    try {
      await say(entry.announcement, control.signal);
    } catch {
      // The next one may fare better.
    }
    cancel();
    if (speaking?.control === control) speaking = null;
    keepMoving();
  }

  function withdraw(topic: Topic): void {
    waiting = waiting.filter((entry) => entry.topic !== topic);
  }

  return {
    ...{ withdraw, keepMoving },
    add(announcement) {
      const topic = announcement.kind === 'figures' ? 'figures' : topicOf(announcement);
      const keepsS = KEEPS_S[topic] ?? WARNINGS_KEEP_S;
      withdraw(topic);
      waiting.push({ announcement, topic, keepsS, sinceMs: clock.nowMs() });
      if (speaking && keepsS <= URGENT_S && speaking.keepsS > URGENT_S) speaking.control.abort();
      keepMoving();
    },
    silence() {
      waiting = [];
      speaking?.control.abort();
    },
  };
}
