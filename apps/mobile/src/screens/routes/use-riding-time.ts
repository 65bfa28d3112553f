import { ridingTimeS } from '@bike/logbook/routes/own-pace';
import { i18n } from '@bike/messages/i18n';
import { useLogbookQuery } from '../../state/use-logbook-query';

/** How long a stretch takes, to the minute, and what to call that. */
export function useRidingTime(
  distanceM: number | null,
  climbM: number | null,
): { seconds: number | null; label: string } {
  const { data: pace } = useLogbookQuery({
    key: ['own-pace'],
    topics: ['trips'],
    read: ({ routes }) => routes.ownPace(),
  });
  return {
    seconds: pace && distanceM !== null ? 60 * Math.ceil(ridingTimeS(pace, distanceM, climbM) / 60) : null,
    label:
      climbM === null
        ? i18n.t('If it is flat')
        : pace?.isOwn
          ? i18n.t('At your pace')
          : i18n.t('At a usual pace'),
  };
}
