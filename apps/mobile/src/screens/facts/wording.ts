import { isSprint, SPRINT_DISTANCES_M } from '@bike/core/records/records';
import type { Fact } from '@bike/logbook/facts/facts';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

export function wordFact(fact: Fact, format: Format): string {
  switch (fact.kind) {
    case 'first-ride':
      return i18n.t('Your first ride is in the book.');
    case 'record':
      return wordRecord(fact, format);
    case 'fastest-on-route':
      return i18n.t('Your fastest of {rides, plural, one {# ride} other {# rides}} on this route.', {
        rides: fact.rides,
      });
    case 'fastest-on-segment':
      return fact.name === null
        ? i18n.t(
            'Your fastest of {attempts, plural, one {# time} other {# times}} up a climb on this ride.',
            { attempts: fact.attempts },
          )
        : i18n.t('Your fastest of {attempts, plural, one {# time} other {# times}} on “{name}”.', {
            attempts: fact.attempts,
            name: fact.name,
          });
    case 'power-record':
      return i18n.t('Your best power for {duration}: {watts} W.', {
        duration: format.duration(fact.durationS),
        watts: format.number(fact.powerW),
      });
    case 'milestone':
      return i18n.t('You have passed {distance} this year.', {
        distance: format.distance(fact.distanceM, 0),
      });
    case 'eddington':
      return i18n.t('Your Eddington number is now {number}.', { number: fact.number });
    case 'new-town':
      return i18n.t('Your first ride through {town}.', { town: fact.town });
    case 'new-squares':
      return i18n.t('You rode into {count, plural, one {# new map square} other {# new map squares}}.', {
        count: fact.count,
      });
    case 'week':
      return i18n.t(
        '{rides, plural, one {Your first ride this week: {distance}.} other {That makes # rides and {distance} this week.}}',
        { rides: fact.rides, distance: format.distance(fact.distanceM) },
      );
  }
}

function wordRecord({ record, span, value }: Fact & { kind: 'record' }, format: Format): string {
  if (isSprint(record))
    return i18n.t(
      '{span, select, year {Your fastest {distance} this year: {time}.} other {Your fastest {distance} yet: {time}.}}',
      { span, distance: format.distance(SPRINT_DISTANCES_M[record], 0), time: format.clock(value) },
    );
  return record === 'longestRide'
    ? i18n.t('{span, select, year {Your longest ride this year.} other {Your longest ride yet.}}', { span })
    : i18n.t(
        '{span, select, year {Your most climbing this year: {climb}.} other {Your most climbing yet: {climb}.}}',
        { span, climb: format.elevation(value) },
      );
}
