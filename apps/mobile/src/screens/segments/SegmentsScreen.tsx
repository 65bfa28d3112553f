import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../../ui/use-format';
import { SEGMENT_TOPICS } from './topics';
import { wordSlope } from './wording';

export function SegmentsScreen(_: StaticScreenProps<undefined>): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const query = useLogbookQuery({
    key: ['segments'],
    topics: SEGMENT_TOPICS,
    read: async (logbook) => (await logbook.segments()).list(),
  });
  return (
    <Screen>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={Flag}
          title={i18n.t('No segments yet')}
          message={i18n.t('Open a ride, drag across its chart and choose Save as segment.')}
        />
      )}
      {Boolean(query.data?.length) && (
        <Section>
          {query.data?.map((segment) => (
            <Row
              key={segment.id}
              icon={Flag}
              title={segment.name}
              subtitle={`${wordSlope(segment, format)} · ${i18n.t('{count, plural, one {Ridden once} other {Ridden # times}}', { count: segment.attempts })}`}
              value={format.clock(segment.bestS)}
              chevron
              onPress={() => navigation.navigate('Segment', { courseId: segment.id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
