import type { Following } from '@bike/logbook/follow/follow';
import type { SameRoute } from '@bike/logbook/follow/same-route';
import type { Ink } from '../../ui/theme';
import type { Format } from '../../ui/use-format';

export interface Phrase {
  readonly text: string;
  readonly ink: Ink;
}

/** From this close the rider is on the route's road, and has only to ride along it. */
const REJOINING_M = 30;

export function phaseOf(
  { phase, awayM, isWrongWay, direction, isCatchingUp }: Following,
  format: Format,
): Phrase {
  const away = format.shortDistance(awayM);
  if (isCatchingUp) return { text: 'Finding your place…', ink: 'text' };
  if (phase === 'finished') return { text: 'Route finished', ink: 'accent' };
  if (phase === 'off-route' && awayM !== null && awayM < REJOINING_M)
    return { text: 'Rejoining the route', ink: 'text' };
  if (phase === 'off-route') return { text: `Off route by ${away}`, ink: 'warning' };
  if (isWrongWay) return { text: 'Wrong way. Reverse?', ink: 'warning' };
  if (awayM !== null) return { text: `${away} to the route`, ink: 'text' };
  if (phase === 'on-route')
    return { text: direction === 'reverse' ? 'On route, in reverse' : 'On route', ink: 'accent' };
  return { text: direction === 'reverse' ? 'Following in reverse' : 'Following', ink: 'text' };
}

export function leadOf(aheadS: number): Phrase {
  if (Math.abs(aheadS) < 0.5) return { text: 'Level', ink: 'text' };
  return aheadS > 0 ? { text: 'Ahead', ink: 'accent' } : { text: 'Behind', ink: 'danger' };
}

export function summaryOf({ rides, rank }: SameRoute, format: Format): string {
  const times = `Ridden ${rides.length === 1 ? 'once' : format.count(rides.length, 'time')}`;
  if (rank === null) return times;
  return `${times}; this was your ${rank === 1 ? '' : `${ordinal(rank)} `}fastest`;
}

/** Hermes has no `Intl.PluralRules`. */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][place % 10] ?? 'th')}`;
}
