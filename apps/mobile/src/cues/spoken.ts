import { UNITS } from '@bike/core/units/units';
import type { UnitSystem } from '@bike/core/units/units';
import type { Announcement, SpokenFigures } from '@bike/logbook/pocket/ports';
import { i18n } from '@bike/messages/i18n';
import { wordTurn } from '@bike/messages/turns';
import { wordsOf } from './wording';

/** Nearer than this, a turn is now. */
const TURN_NOW_M = 25;

/** A voice reads digits by the rules of its language, not of the region, and stumbles over symbols. */
function amount(value: number, decimals = 0): { count: number; digits: string } {
  const count = Number(value.toFixed(decimals));
  return { count, digits: new Intl.NumberFormat(i18n.locale, { useGrouping: false }).format(count) };
}

function sayDistance(metres: number, units: UnitSystem): string {
  const { count, digits } = amount(metres / UNITS[units].distance.inSi, 1);
  return units === 'metric'
    ? i18n.t('{count, plural, one {{digits} kilometre} other {{digits} kilometres}}', { count, digits })
    : i18n.t('{count, plural, one {{digits} mile} other {{digits} miles}}', { count, digits });
}

function sayNearDistance(metres: number, units: UnitSystem): string {
  const step = units === 'metric' ? 10 : 50;
  const { count, digits } = amount(step * Math.round(metres / UNITS[units].elevation.inSi / step));
  return units === 'metric'
    ? i18n.t('{count, plural, one {{digits} metre} other {{digits} metres}}', { count, digits })
    : i18n.t('{count, plural, one {{digits} foot} other {{digits} feet}}', { count, digits });
}

function saySpeed(mps: number, units: UnitSystem): string {
  const { count, digits } = amount(mps / UNITS[units].speed.inSi, 1);
  return units === 'metric'
    ? i18n.t('{count, plural, one {{digits} kilometre} other {{digits} kilometres}} per hour', {
        count,
        digits,
      })
    : i18n.t('{count, plural, one {{digits} mile} other {{digits} miles}} per hour', { count, digits });
}

function sayTime(totalS: number): string {
  const whole = Math.round(totalS);
  const [hours, minutes, seconds] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
  if (hours > 0)
    return i18n.t(
      '{hours, plural, one {# hour} other {# hours}}{minutes, plural, =0 {} one { # minute} other { # minutes}}',
      { hours, minutes },
    );
  if (minutes > 0)
    return i18n.t(
      '{minutes, plural, one {# minute} other {# minutes}}{seconds, plural, =0 {} one { # second} other { # seconds}}',
      { minutes, seconds },
    );
  return i18n.t('{seconds, plural, one {# second} other {# seconds}}', { seconds });
}

function sayTotals(
  { distanceM, movingS }: Omit<SpokenFigures, 'kind' | 'aheadS'>,
  units: UnitSystem,
): string {
  const time = sayTime(movingS);
  // An indoor ride may have no distance.
  if (distanceM === 0 || movingS === 0) return i18n.t('{time}.', { time });
  return i18n.t('{distance} in {time}. Average {speed}.', {
    distance: sayDistance(distanceM, units),
    time,
    speed: saySpeed(distanceM / movingS, units),
  });
}

function sayFigures({ aheadS, ...totals }: SpokenFigures, units: UnitSystem): string {
  const figures = sayTotals(totals, units);
  if (aheadS === null) return figures;
  if (Math.abs(aheadS) < 0.5) return i18n.t('{figures} You are level with your ghost.', { figures });
  const time = sayTime(Math.abs(aheadS));
  return aheadS > 0
    ? i18n.t('{figures} You are {time} ahead.', { figures, time })
    : i18n.t('{figures} You are {time} behind.', { figures, time });
}

/** Null for what needs no saying. */
export function speechOf(announcement: Announcement, units: UnitSystem): string | null {
  switch (announcement.kind) {
    case 'figures':
      return sayFigures(announcement, units);
    case 'lap':
      return i18n.t('Lap {number}. {figures}', {
        number: announcement.number,
        figures: sayTotals(announcement, units),
      });
    case 'turn': {
      const turn = wordTurn(announcement.turn);
      if (announcement.inM < TURN_NOW_M) return turn;
      return i18n.t('In {distance}: {turn}', { distance: sayNearDistance(announcement.inM, units), turn });
    }
    case 'vehicle':
      return i18n.t('Vehicle behind');
    case 'started':
      return i18n.t('Recording started');
    case 'paused':
      return announcement.isAuto ? i18n.t('Auto-paused') : i18n.t('Paused');
    case 'resumed':
      return i18n.t('Resumed');
    case 'stopped':
      return i18n.t('Stopped');
    default:
      return wordsOf(announcement)?.title ?? null;
  }
}
