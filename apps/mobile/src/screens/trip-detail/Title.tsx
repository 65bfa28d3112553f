import { whyUncounted } from '@bike/logbook/overview/counting';
import type { Trip } from '@bike/logbook/trips/trip';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { useFormat } from '../../ui/use-format';
import type { Format } from '../../ui/use-format';
import { NameHeading } from '../trips/NameHeading';
import { sportName } from '../trips/sports';

/** The trip's name, which can be changed, and when and where it began. */
export function Title({ trip }: { trip: Trip }): ReactElement {
  const format = useFormat();
  const { trips } = useLogbook();
  const dialogs = useDialogs();
  const rename = (): void =>
    void dialogs.prompt({
      title: i18n.t('Rename trip'),
      label: i18n.t('Name'),
      initialValue: trip.name,
      validate: whyNotAName,
      save: (name) => trips.edit(trip.id, { name }),
    });

  return (
    <NameHeading
      name={trip.name}
      detail={whenAndWhere(trip, format)}
      onRename={trip.deletedAtMs === null ? rename : undefined}
    />
  );
}

/** Leaves out what the name says already, as a default name does. */
function whenAndWhere(trip: Trip, format: Format): string {
  const { name, kind, startedAtMs, endedAtMs, timeZone, startPlace, sport, isIndoor } = trip;
  const [date, endDate] = [startedAtMs, endedAtMs].map((ms) => format.date(ms, timeZone));
  const [start, end] = [startedAtMs, endedAtMs].map((ms) => format.time(ms, timeZone));
  const day = name.includes(date) ? format.weekday(startedAtMs, timeZone) : date;
  const when =
    kind === 'route'
      ? i18n.t('Route, added {date}', { date })
      : date === endDate
        ? `${day}, ${start}–${end}`
        : `${date} – ${endDate}`;
  const where = isIndoor ? i18n.t('Indoor') : startPlace && !name.includes(startPlace) && startPlace;
  const leftOut = whyUncounted(trip) === 'choice' && i18n.t('Not in totals');
  return [sport !== 'cycling' && sportName(sport), when, where, leftOut].filter(Boolean).join(' · ');
}
