import type { CourseReport } from '@bike/logbook/segments/segments';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useFormat } from '../../ui/use-format';
import { ordinal } from '../follow/wording';
import { SEGMENT_TOPICS } from './topics';

const FIRST_SHOWN = 10;
const PAGE = 50;

export function Attempts({ report, tripId }: { report: CourseReport; tripId?: string }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const [order, setOrder] = useState<'fastest' | 'latest'>('fastest');
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const { data } = useLogbookQuery({
    key: ['attempts', report.id, order, limit],
    topics: SEGMENT_TOPICS,
    read: async (logbook) => ({
      order,
      attempts: await (await logbook.segments()).attempts(report.id, order, limit),
    }),
    keepPrevious: true,
  });
  const { attempts = [], order: shownOrder } = data ?? {};
  const placeOf = (timeS: number): number =>
    1 + attempts.findIndex((each) => Math.round(each.timeS) === Math.round(timeS));
  const orders = [
    { value: 'fastest', label: i18n.t('Fastest') },
    { value: 'latest', label: i18n.t('Latest') },
  ] as const;
  return (
    <Section
      title={i18n.t('{count, plural, =0 {Not ridden yet} one {Ridden once} other {Ridden # times}}', {
        count: report.attempts,
      })}
      action={
        report.attempts > 1 && (
          <SegmentedControl label={i18n.t('Order')} options={orders} value={order} onChange={setOrder} />
        )
      }
      footer={i18n.t('Stops on the way count towards the time.')}
    >
      {report.isMatching && <Row busy title={i18n.t('Looking through your rides…')} />}
      {attempts.map((attempt) => (
        <Row
          key={`${attempt.tripId} ${attempt.fromM}`}
          title={format.date(attempt.startedAtMs, attempt.timeZone)}
          subtitle={[
            shownOrder === 'fastest' && ordinal(placeOf(attempt.timeS)),
            format.speed(report.lengthM / attempt.timeS),
            attempt.tripId === tripId && i18n.t('This ride'),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={format.clock(attempt.timeS)}
          chevron
          onPress={() => navigation.dispatch(StackActions.push('TripDetail', { tripId: attempt.tripId }))}
        />
      ))}
      {report.attempts > limit && (
        <Row tone="accent" title={i18n.t('Show more rides')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </Section>
  );
}
