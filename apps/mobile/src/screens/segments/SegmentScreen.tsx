import { boundsOf } from '@bike/core/geo/bounds';
import { trackOfCourse } from '@bike/core/segments/course';
import type { CourseReport } from '@bike/logbook/segments/segments';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { endMarkers } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { Figure, FigureGrid } from '../../ui/Figure';
import { MapLayout } from '../../ui/MapLayout';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { Attempts } from './Attempts';
import { CourseProfile } from './CourseProfile';
import { SEGMENT_TOPICS } from './topics';
import { useNameSegment } from './use-name-segment';
import { wordCategory, wordSlope, wordTrend } from './wording';

/** A segment or a climb. `tripId` is the ride that the rider came from. */
export function SegmentScreen({
  route,
}: StaticScreenProps<{ courseId: string; tripId?: string }>): ReactElement {
  const { courseId, tripId } = route.params;
  const navigation = useNavigation();
  const query = useLogbookQuery({
    key: ['segment', courseId],
    topics: SEGMENT_TOPICS,
    read: async (logbook) => (await logbook.segments()).report(courseId),
  });
  const isClimb = query.data?.name === null;
  useLayoutEffect(() => {
    navigation.setOptions({
      title: isClimb ? i18n.t({ id: 'Climb (a hill)', message: 'Climb' }) : i18n.t('Segment'),
    });
  }, [navigation, isClimb]);

  if (query.data) return <Segment report={query.data} tripId={tripId} />;
  return (
    <Screen>
      {query.data === null ? (
        <EmptyState icon={FlagOff} title={i18n.t('This segment is no longer on this device.')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function Segment({ report, tripId }: { report: CourseReport; tripId?: string }): ReactElement {
  const format = useFormat();
  const { name, lengthM, gradient, bestS, habit } = report;
  const category = gradient === null ? null : wordCategory({ lengthM, gradient });
  return (
    <MapLayout collapses map={<CourseMap report={report} />}>
      <Section padded>
        <Text role="heading" aria-level={2} variant="heading">
          {name ?? wordSlope(report, format)}
        </Text>
        <FigureGrid>
          <Figure label={i18n.t('Best time')} value={format.parts.clock(bestS)} />
          {habit && (
            <Figure
              label={i18n.t('Usual time')}
              value={format.parts.clock(habit.usualS)}
              note={wordTrend(habit, format)}
            />
          )}
        </FigureGrid>
        <FigureGrid>
          <Figure size="small" label={i18n.t('Distance')} value={format.parts.distance(lengthM, 2)} />
          {gradient !== null && (
            <Figure
              size="small"
              label={i18n.t('Gradient')}
              value={format.parts.percent(gradient, 1)}
              note={category ?? undefined}
            />
          )}
        </FigureGrid>
        <CourseProfile courseId={report.id} />
      </Section>
      <Attempts report={report} tripId={tripId} />
      <Actions report={report} />
    </MapLayout>
  );
}

function CourseMap({ report: { road } }: { report: CourseReport }): ReactElement {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(trackOfCourse(road)), [road]);
  const lines = useMemo(() => [{ id: 'segment', paths, ...style }], [paths, style]);
  const fit = useMemo(() => boundsOf(road), [road]);
  return <MapView label={i18n.t('Map of the segment')} {...{ lines, fit }} markers={endMarkers(paths)} />;
}

function Actions({ report: { id, name } }: { report: CourseReport }): ReactElement {
  const logbook = useLogbook();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const nameSegment = useNameSegment();
  const remove = useAction(async () => {
    const isSure = await dialogs.confirm({
      title: i18n.t('Delete “{name}”?', { name }),
      message: i18n.t('Your rides stay as they are.'),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!isSure) return;
    await (await logbook.segments()).remove(id);
    navigation.goBack();
  });
  return (
    <Section>
      <Row
        icon={Pencil}
        title={name === null ? i18n.t('Save as segment') : i18n.t('Rename')}
        onPress={() =>
          nameSegment({ initialValue: name ?? '', save: (segments, typed) => segments.rename(id, typed) })
        }
      />
      {name !== null && (
        <Row icon={Trash} tone="danger" title={i18n.t('Delete segment')} onPress={remove.run} />
      )}
    </Section>
  );
}
