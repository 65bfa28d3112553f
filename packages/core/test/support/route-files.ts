import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { bytesSource, concatBytes } from '../../src/formats/packing/bytes.ts';
import { readRouteFile } from '../../src/formats/read.ts';
import { writeRouteFile } from '../../src/formats/write.ts';
import { pointAt, segmentsOf } from '../../src/track/track.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

// A track as other programs write it.

export const bytesOf = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

export const readContent = (content, options) =>
  readRouteFile(bytesSource(bytesOf(content)), { zlib: nodeZlib, ...options });

/** As this app exports it. */
export const exported = (format, document) =>
  concatBytes([...writeRouteFile(format, { name: 'Ride', ...document })]);

export function segmentPoints(track) {
  return segmentsOf(track).map(({ start, end }) =>
    Array.from({ length: end - start }, (_, i) => pointAt(track, start + i)),
  );
}

const iso = (timeMs) => new Date(timeMs).toISOString().replace('.000', '');
const tag = (name, value) => (value === null || value === undefined ? '' : `<${name}>${value}</${name}>`);
const line = (indent, text) => (text ? `${' '.repeat(indent)}${text}\n` : '');
const eachSegment = (track, open, point, close) =>
  segmentPoints(track)
    .map((points) => open + points.map(point).join('') + close)
    .join('');

export function stravaGpx(track, { name = 'Morning Ride', sport = 'cycling' } = {}) {
  const sensors = (p) => `    <extensions>
     ${tag('power', p.powerW)}
     <gpxtpx:TrackPointExtension>
      <gpxtpx:atemp>21</gpxtpx:atemp>
      ${tag('gpxtpx:hr', p.heartRateBpm)}
      ${tag('gpxtpx:cad', p.cadenceRpm)}
     </gpxtpx:TrackPointExtension>
    </extensions>\n`;
  const point = (p) =>
    `   <trkpt lat="${p.lat.toFixed(7)}" lon="${p.lon.toFixed(7)}">\n` +
    line(4, tag('ele', p.elevM?.toFixed(1))) +
    line(4, tag('time', p.timeMs && iso(p.timeMs))) +
    `${p.heartRateBpm ? sensors(p) : ''}   </trkpt>\n`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx creator="StravaGPX" version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
 <trk>
  ${tag('name', name)}
  ${tag('type', sport)}
${eachSegment(track, '  <trkseg>\n', point, '  </trkseg>\n')} </trk>
</gpx>\n`;
}

/** A gx:Track for each segment, as Google Earth saves a recording. */
export function trackKml(track) {
  const tracks = segmentPoints(track).map(
    (points) =>
      `\t\t<gx:Track>\n${points.map((p) => `\t\t\t<when>${iso(p.timeMs)}</when>\n`).join('')}` +
      points
        .map(
          (p) => `\t\t\t<gx:coord>${p.lon.toFixed(7)} ${p.lat.toFixed(7)} ${p.elevM.toFixed(1)}</gx:coord>\n`,
        )
        .join('') +
      '\t\t</gx:Track>\n',
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Placemark>\n\t<name>Ride</name>\n\t<gx:MultiTrack>\n${tracks.join('')}\t</gx:MultiTrack>\n</Placemark>\n</kml>\n`;
}

export function garminTcx(track, { sport = 'Biking' } = {}) {
  const point = (p) =>
    `<Trackpoint>${tag('Time', iso(p.timeMs))}` +
    tag('Position', tag('LatitudeDegrees', p.lat.toFixed(7)) + tag('LongitudeDegrees', p.lon.toFixed(7))) +
    tag('AltitudeMeters', p.elevM?.toFixed(1)) +
    tag('HeartRateBpm', p.heartRateBpm && tag('Value', p.heartRateBpm)) +
    tag('Cadence', p.cadenceRpm) +
    tag('Extensions', p.powerW && tag('ns3:TPX', tag('ns3:Watts', p.powerW))) +
    '</Trackpoint>\n';
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${sport}"><Lap>\n${eachSegment(track, '<Track>\n', point, '</Track>\n')}</Lap></Activity></Activities>
</TrainingCenterDatabase>\n`;
}

const { Enum, Uint8, Uint16, Uint32, Sint32 } = FitBaseType;
const WIDTHS = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };
const field = (number, baseType, value) => ({
  number,
  baseType,
  size: WIDTHS[baseType],
  value: Math.round(value),
});
const stamp = (timeMs) => field(253, Uint32, FitEncoder.toFitTimestamp(new Date(timeMs)));

/** The timer stops between segments. FIT's `sport` 2 is cycling and 1 running; `fileType` 4 is an activity and 6 a course. */
export function deviceFit(track, { sport = 2, fileType = 4 } = {}) {
  const fit = new FitEncoder()
    .writeMessage(0, [field(0, Enum, fileType)])
    .writeMessage(12, [field(0, Enum, sport)]);
  const timer = (timeMs, type) =>
    fit.writeMessage(21, [stamp(timeMs), field(0, Enum, 0), field(1, Enum, type)], 1);
  for (const points of segmentPoints(track)) {
    timer(points[0].timeMs, 0);
    for (const p of points) {
      const position = [field(0, Sint32, (p.lat / 180) * 2 ** 31), field(1, Sint32, (p.lon / 180) * 2 ** 31)];
      const altitude = field(2, Uint16, p.elevM === null ? 0xffff : (p.elevM + 500) * 5);
      const sensors = [
        field(3, Uint8, p.heartRateBpm ?? 0xff),
        field(4, Uint8, p.cadenceRpm ?? 0xff),
        field(7, Uint16, p.powerW ?? 0xffff),
      ];
      fit.writeMessage(20, [stamp(p.timeMs), ...position, altitude, ...sensors], 2);
    }
    timer(points.at(-1).timeMs, 4);
  }
  return fit.close();
}
