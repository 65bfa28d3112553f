import type { Following } from '@bike/logbook/follow/follow';
import type { SameRoute } from '@bike/logbook/follow/same-route';
import { i18n } from '@bike/messages/i18n';
import type { Ink } from '../../ui/theme';
import type { Format } from '../../ui/use-format';

export interface Phrase {
  readonly text: string;
  readonly ink: Ink;
}

const NAMED_PLACES = 3;
/** From this close the rider is on the route's road, and has only to ride along it. */
const REJOINING_M = 30;

export function phaseOf(
  { phase, awayM, isWrongWay, direction, isCatchingUp }: Following,
  format: Format,
): Phrase {
  const distance = format.shortDistance(awayM);
  if (isCatchingUp) return { text: i18n.t('Finding your place…'), ink: 'text' };
  if (phase === 'finished') return { text: i18n.t('Route finished'), ink: 'accent' };
  if (phase === 'off-route' && awayM !== null && awayM < REJOINING_M)
    return { text: i18n.t('Rejoining the route'), ink: 'text' };
  if (phase === 'off-route') return { text: i18n.t('Off route by {distance}', { distance }), ink: 'warning' };
  if (isWrongWay) return { text: i18n.t('Wrong way. Reverse?'), ink: 'warning' };
  if (awayM !== null) return { text: i18n.t('{distance} to the route', { distance }), ink: 'text' };
  if (phase === 'on-route')
    return {
      text: direction === 'reverse' ? i18n.t('On route, in reverse') : i18n.t('On route'),
      ink: 'accent',
    };
  return {
    text: direction === 'reverse' ? i18n.t('Following in reverse') : i18n.t('Following'),
    ink: 'text',
  };
}

export function leadOf(aheadS: number): Phrase {
  if (Math.abs(aheadS) < 0.5) return { text: i18n.t('Level'), ink: 'text' };
  return aheadS > 0 ? { text: i18n.t('Ahead'), ink: 'accent' } : { text: i18n.t('Behind'), ink: 'danger' };
}

export function summaryOf({ rides: { length: count }, rank }: SameRoute): string {
  // Nobody wants to hear that it was their 196th fastest.
  if (rank === null || rank > Math.max(NAMED_PLACES, count / 10))
    return i18n.t('{count, plural, one {Ridden once} other {Ridden # times}}', { count });
  return i18n.t(
    'Ridden {count, plural, one {once} other {# times}}; this was your {rank, selectordinal, =1 {fastest} one {#st fastest} two {#nd fastest} few {#rd fastest} other {#th fastest}}',
    { count, rank },
  );
}

export function ordinal(place: number): string {
  return i18n.t('{place, selectordinal, one {#st} two {#nd} few {#rd} other {#th}}', { place });
}
