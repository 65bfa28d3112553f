import { extentOf } from '@bike/core/math/extent';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { hasDistance } from '@bike/logbook/trips/too-short';
import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { leftOutNotes } from './preview-notes';

const SENSORS = [
  ['heartRateBpm', () => i18n.t('Heart rate')],
  ['cadenceRpm', () => i18n.t('Cadence')],
  ['powerW', () => i18n.t('Power')],
] as const;

/** What the file holds, and what of it is left out. */
export function PreviewFacts({
  preview: { file, draft, figures },
  children,
}: {
  preview: ImportPreview;
  /** Goes under the main figures. */
  children: ReactNode;
}): ReactElement {
  const format = useFormat();
  const { track } = file;
  const startMs = useMemo(
    () => (draft.kind === 'ride' ? extentOf(track.timeMs)?.min : undefined),
    [draft, track],
  );
  const sensors = SENSORS.filter(([column]) => track[column]).map(([, label]) => label());
  const leftOut = leftOutNotes(file.leftOut);
  return (
    <>
      <Section padded>
        <FigureGrid>
          <Figure
            label={i18n.t('Distance')}
            value={format.parts.distance(hasDistance({ ...draft, ...figures }) ? figures.distanceM : null)}
          />
          <Figure label={i18n.t('Points')} value={format.parts.number(track.length)} />
          <Figure
            label={i18n.t('Moving time')}
            value={startMs === undefined ? null : format.parts.duration(figures.movingS)}
          />
          <Figure
            label={i18n.t('Elevation gain')}
            value={
              figures.elevGainM === null || !draft.hasPlaces
                ? null
                : format.parts.elevation(figures.elevGainM)
            }
          />
        </FigureGrid>
      </Section>
      {children}
      {leftOut.length > 0 && (
        <Section title={i18n.t('Left out')}>
          {leftOut.map((note) => (
            <Row key={note} title={note} />
          ))}
        </Section>
      )}
      <Section title={i18n.t('In the file')}>
        {startMs !== undefined && (
          <Row title={i18n.t('Start')} value={format.dateTime(startMs, draft.timeZone)} />
        )}
        <Row title={i18n.t('Format')} value={file.format.toUpperCase()} />
        <Row title={i18n.t('Segments')} value={format.number(track.segmentStarts.length)} />
        {draft.laps.length > 1 && <Row title={i18n.t('Laps')} value={format.number(draft.laps.length)} />}
        {draft.waypoints.length > 0 && (
          <Row title={i18n.t('Waypoints')} value={format.number(draft.waypoints.length)} />
        )}
        {sensors.length > 0 && <Row title={i18n.t('Sensors')} subtitle={sensors.join(', ')} />}
      </Section>
    </>
  );
}
