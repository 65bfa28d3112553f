import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import type { PastRepair } from '@bike/logbook/repair/undo';
import type { Format } from '../../ui/use-format';

export function offerFor(flaw: TrackFlaw, format: Format): { question: string; answer: string } {
  if (flaw.kind === 'spikes') {
    const question =
      flaw.count === 1
        ? 'The track jumps away and back at one place, which looks like a GPS spike. Remove it?'
        : `The track jumps away and back at ${format.number(flaw.count)} places, which look like GPS spikes. Remove them?`;
    return { question, answer: flaw.count === 1 ? 'Remove the spike' : 'Remove the spikes' };
  }
  const isLong = flaw.distanceM / format.units.distance.inSi >= 10;
  const distance = format.distance(flaw.distanceM, isLong ? 0 : 1);
  const trim = (which: string): ReturnType<typeof offerFor> => ({
    question: `The ${which} ${distance} look like a car or train. Trim them?`,
    answer: 'Trim',
  });
  if (flaw.place === 'end') return trim('last');
  if (flaw.place === 'start') return trim('first');
  const where = flaw.place === 'middle' ? 'along the way' : 'in several stretches';
  return { question: `${distance} ${where} look like a car or train. Cut them out?`, answer: 'Cut out' };
}

export function noticeOf({ originalIds, resultIds }: PastRepair): { title: string; message: string } {
  const kept = 'in Recently deleted for 30 days.';
  if (originalIds.length > 1) return { title: 'Trips merged', message: `The originals are ${kept}` };
  return resultIds.length > 1
    ? { title: 'Trip split in two', message: `The other part is in Trips. The original is ${kept}` }
    : { title: 'Trip repaired', message: `The original is ${kept}` };
}
