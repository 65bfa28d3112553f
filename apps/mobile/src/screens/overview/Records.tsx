import { isSprint, SPRINT_DISTANCES_M } from '@bike/core/records/records';
import type { PersonalRecord } from '@bike/logbook/overview/overview';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Row, type RowProps } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat, type Format } from '../../ui/use-format';
import type { PeriodPage } from './use-period';

export function Records({ period: { span, records } }: { period: PeriodPage }): ReactElement | null {
  const navigation = useNavigation();
  const format = useFormat();
  if (records.length === 0) return null;

  return (
    <Section
      title={i18n.t(
        '{span, select, week {Best of the week} month {Best of the month} year {Best of the year} other {Personal records}}',
        { span },
      )}
    >
      {records.map((record) => {
        const { trip } = record;
        const look = lookOf(record, format);
        const hasTrophy = span !== 'all' && record.isAllTime;
        const date = format.date(trip.startedAtMs, trip.timeZone);
        // A default name ends in the date.
        const ride = trip.name.endsWith(date) ? trip.name : `${date} · ${trip.name}`;
        return (
          <Row
            key={record.kind}
            {...look}
            icon={hasTrophy ? Trophy : look.icon}
            subtitle={hasTrophy ? `${i18n.t('Personal record')}\n${ride}` : ride}
            chevron
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        );
      })}
    </Section>
  );
}

function lookOf({ kind, value }: PersonalRecord, format: Format): Pick<RowProps, 'icon' | 'title' | 'value'> {
  if (isSprint(kind)) {
    return {
      icon: Timer,
      title: i18n.t('Fastest {kilometres} km', { kilometres: SPRINT_DISTANCES_M[kind] / 1000 }),
      value: format.clock(Math.round(value)),
    };
  }
  return kind === 'longestRide'
    ? { icon: Route, title: i18n.t('Longest ride'), value: format.distance(value) }
    : { icon: Mountain, title: i18n.t('Biggest climb'), value: format.elevation(value) };
}
