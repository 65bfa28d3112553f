import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** Each row shows only once the rider has something behind it. */
export function AnalysisLinks(): ReactElement | null {
  const navigation = useNavigation();
  const { data } = useLogbookQuery({
    key: ['analysis-links'],
    topics: ['trips', 'settings'],
    read: async (logbook) => ({
      hasSensors: await (await logbook.training()).hasSensorRides(),
      hasSegments: (await logbook.segments()).hasAny(),
    }),
  });
  if (!data?.hasSensors && !data?.hasSegments) return null;
  return (
    <Section>
      {data.hasSensors && (
        <Row
          icon={HeartPulse}
          title={i18n.t('Fitness')}
          chevron
          onPress={() => navigation.navigate('Fitness')}
        />
      )}
      {data.hasSegments && (
        <Row icon={Flag} title={i18n.t('Segments')} chevron onPress={() => navigation.navigate('Segments')} />
      )}
    </Section>
  );
}
