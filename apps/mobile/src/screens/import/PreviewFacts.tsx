import { extentOf } from '@bike/core/math/extent';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { leftOutNotes } from './preview-notes';

const SENSORS = [
  ['heartRateBpm', 'Heart rate'],
  ['cadenceRpm', 'Cadence'],
  ['powerW', 'Power'],
] as const;

/** What the file holds, and what of it is left out. */
export function PreviewFacts({
  preview: { file, draft, figures },
}: {
  preview: ImportPreview;
}): ReactElement {
  const format = useFormat();
  const { track } = file;
  const startMs = useMemo(
    () => (draft.kind === 'ride' ? extentOf(track.timeMs)?.min : undefined),
    [draft, track],
  );
  const sensors = SENSORS.filter(([column]) => track[column]).map(([, label]) => label);
  const leftOut = leftOutNotes(file.leftOut, format.count);
  return (
    <>
      <Section padded>
        <FigureGrid>
          <Figure label="Distance" value={format.parts.distance(figures.distanceM)} />
          <Figure label="Points" value={format.parts.number(track.length)} />
          <Figure
            label="Moving time"
            value={startMs === undefined ? null : format.parts.duration(figures.movingS)}
          />
          <Figure
            label="Elevation gain"
            value={figures.elevGainM === null ? null : format.parts.elevation(figures.elevGainM)}
          />
        </FigureGrid>
      </Section>
      {leftOut.length > 0 && (
        <Section title="Left out">
          {leftOut.map((note) => (
            <Row key={note} title={note} />
          ))}
        </Section>
      )}
      <Section title="In the file">
        {startMs !== undefined && <Row title="Start" value={format.dateTime(startMs, draft.timeZone)} />}
        <Row title="Format" value={file.format.toUpperCase()} />
        <Row title="Segments" value={format.number(track.segmentStarts.length)} />
        {sensors.length > 0 && <Row title="Sensors" subtitle={sensors.join(', ')} />}
      </Section>
    </>
  );
}
