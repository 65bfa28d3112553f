import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import type { PastRepair } from '@bike/logbook/repair/undo';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

export function offerFor(flaw: TrackFlaw, format: Format): { question: string; answer: string } {
  if (flaw.kind === 'spikes') {
    const { count } = flaw;
    return {
      question: i18n.t(
        '{count, plural, one {The track jumps away and back at one place, which looks like a GPS spike. Remove it?} other {The track jumps away and back at # places, which look like GPS spikes. Remove them?}}',
        { count },
      ),
      answer: i18n.t('{count, plural, one {Remove the spike} other {Remove the spikes}}', { count }),
    };
  }
  const isLong = flaw.distanceM / format.units.distance.inSi >= 10;
  const distance = format.distance(flaw.distanceM, isLong ? 0 : 1);
  const question = {
    start: i18n.t('The first {distance} look like a car or train. Trim them?', { distance }),
    end: i18n.t('The last {distance} look like a car or train. Trim them?', { distance }),
    middle: i18n.t('{distance} along the way look like a car or train. Cut them out?', { distance }),
    several: i18n.t('{distance} in several stretches look like a car or train. Cut them out?', { distance }),
  }[flaw.place];
  return {
    question,
    answer: flaw.place === 'start' || flaw.place === 'end' ? i18n.t('Trim') : i18n.t('Cut out'),
  };
}

export function noticeOf({ originalIds, resultIds }: PastRepair): { title: string; message: string } {
  if (originalIds.length > 1)
    return {
      title: i18n.t('Trips merged'),
      message: i18n.t('The originals are in Recently deleted for 30 days.'),
    };
  return resultIds.length > 1
    ? {
        title: i18n.t('Trip split in two'),
        message: i18n.t('The other part is in Trips. The original is in Recently deleted for 30 days.'),
      }
    : { title: i18n.t('Trip repaired'), message: i18n.t('The original is in Recently deleted for 30 days.') };
}
