import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { useMilestones } from './use-milestones';

export function Milestones({ period }: { period: PeriodReport }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const query = useMilestones(period);
  if (query.error) return <QueryFallback query={query} />;

  const { span, from, to, today } = period;
  const { eddington, eddingtonBefore = 0, squares } = query.data ?? {};
  const units = (count: number): string => format.distance(count * format.units.distance.inSi, 0);
  const eddingtonNotes = eddington && [
    span !== 'all' &&
      eddington.number > eddingtonBefore &&
      i18n.t('Up from {number}.', { number: eddingtonBefore }),
    to >= today &&
      i18n.t(
        '{count, plural, one {# more day of {distance} raises it.} other {# more days of {distance} raise it.}}',
        {
          count: eddington.daysToNext,
          distance: units(eddington.number + 1),
        },
      ),
  ];
  return (
    <Section
      title={i18n.t('Milestones')}
      footer={
        eddington?.number
          ? i18n.t(
              'An Eddington number of {count} means at least {distance} on {count, plural, one {# day} other {each of # days}}.',
              { count: eddington.number, distance: units(eddington.number) },
            )
          : undefined
      }
    >
      <Row
        icon={Sigma}
        title={i18n.t('Eddington number')}
        subtitle={eddingtonNotes?.filter(Boolean).join('\n')}
        value={format.number(eddington?.number)}
      />
      <Row
        icon={Grid}
        title={i18n.t('Map squares')}
        subtitle={
          squares && span !== 'all'
            ? i18n.t(
                '{count, plural, =0 {None of them is new} one {# of them is new} other {# of them are new}}',
                { count: squares.added.length },
              )
            : undefined
        }
        value={format.number(squares && squares.earlier.length + squares.added.length)}
        chevron
        onPress={() => navigation.navigate('Heatmap', { span, day: from, squares: 'shown' })}
      />
    </Section>
  );
}
