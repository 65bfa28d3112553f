import type { Accident } from '@bike/core/repair/accidents';
import type { PastRepair } from '@bike/logbook/repair/undo';
import type { Format } from '../../ui/use-format';

export function offerFor(accident: Accident, format: Format): { question: string; answer: string } {
  if (accident.kind === 'spikes') {
    const question =
      accident.count === 1
        ? 'The track jumps away and back at one place, which looks like a GPS spike. Remove it?'
        : `The track jumps away and back at ${format.number(accident.count)} places, which look like GPS spikes. Remove them?`;
    return { question, answer: accident.count === 1 ? 'Remove the spike' : 'Remove the spikes' };
  }
  const isLong = accident.distanceM / format.units.distance.inSi >= 10;
  const distance = format.distance(accident.distanceM, isLong ? 0 : 1);
  const trim = (which: string): ReturnType<typeof offerFor> => ({
    question: `The ${which} ${distance} look like a car or train. Trim them?`,
    answer: 'Trim',
  });
  if (accident.place === 'end') return trim('last');
  if (accident.place === 'start') return trim('first');
  const where = accident.place === 'middle' ? 'along the way' : 'in several stretches';
  return { question: `${distance} ${where} look like a car or train. Cut them out?`, answer: 'Cut out' };
}

export function noticeOf({ originalIds, resultIds }: PastRepair): { title: string; message: string } {
  const kept = 'in Recently deleted for 30 days.';
  if (originalIds.length > 1) return { title: 'Trips merged', message: `The originals are ${kept}` };
  return resultIds.length > 1
    ? { title: 'Trip split in two', message: `The other part is in Trips. The original is ${kept}` }
    : { title: 'Trip repaired', message: `The original is ${kept}` };
}
