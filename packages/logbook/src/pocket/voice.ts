import type { Totals } from '@bike/core/recorder/recorder';
import { UNITS } from '@bike/core/units/units';
import type { Context } from '../context.ts';
import { topicOf } from '../cues/cue.ts';
import type { CueTopic } from '../cues/cue.ts';
import { raceLeadS } from '../follow/race-lead.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { SettingValues, VoiceSubject } from '../settings/values.ts';
import type { RideFeatures } from './pocket.ts';
import type { Speaker } from './ports.ts';
import { createSpeechQueue } from './speech-queue.ts';

/** A topic without a subject is a warning, which cannot be left out. */
const SUBJECTS: Partial<Record<CueTopic, VoiceSubject>> = {
  state: 'pauses',
  lap: 'laps',
  turn: 'turns',
  route: 'route',
};

function marksPassed({ distanceM, movingS }: Totals, { voiceEvery, units }: SettingValues): number {
  const ridden = voiceEvery.of === 'minutes' ? movingS / 60 : distanceM / UNITS[units].distance.inSi;
  return voiceEvery.count > 0 ? Math.floor(ridden / voiceEvery.count) : 0;
}

/** Speaks the cues that the rider has chosen, and the figures every so many kilometres or minutes. */
export function startVoice(
  { cues, settings, changes, clock }: Context,
  speaker: Speaker,
  { recording, follow }: RideFeatures,
): void {
  const queue = createSpeechQueue(clock, (announcement, signal) =>
    speaker.say(announcement, settings.current().units, signal),
  );
  const wants = (subject?: VoiceSubject): boolean =>
    settings.current().voice && !(subject && settings.current().voiceOmits.includes(subject));
  /** The most that the ride has shown, since a backdated pause takes a little back. */
  let reached: Pick<LiveRide, 'tripId' | 'distanceM' | 'movingS'> | null = recording.current();

  function callFigures(ride: LiveRide): void {
    const before = reached?.tripId === ride.tripId ? reached : ride;
    const { tripId, distanceM, movingS } = ride;
    reached = {
      tripId,
      distanceM: Math.max(distanceM, before.distanceM),
      movingS: Math.max(movingS, before.movingS),
    };
    if (!wants() || marksPassed(ride, settings.current()) <= marksPassed(before, settings.current())) return;
    queue.add({
      kind: 'figures',
      distanceM,
      movingS,
      aheadS: wants('ghost') ? raceLeadS(follow.current()) : null,
    });
  }

  cues.add({
    async present(cue) {
      if (wants(SUBJECTS[topicOf(cue)])) queue.add(cue);
    },
    withdraw: async (topic) => queue.withdraw(topic),
  });
  recording.subscribe((ride) => {
    if (ride) callFigures(ride);
    queue.keepMoving();
  });
  changes.subscribe(() => wants() || queue.silence());
}
