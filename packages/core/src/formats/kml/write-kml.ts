import type { Waypoint } from '../../track/marks.ts';
import { valueAt } from '../../track/track.ts';
import type { Track } from '../../track/track.ts';
import {
  formatDegrees,
  formatHundredths,
  formatTime,
  segmentPieces,
  textElement,
  XML_DECLARATION,
} from '../trip-document.ts';
import type { MediaPin, TripDocument } from '../trip-document.ts';
import { encodeText } from '../xml/text.ts';

const DEFAULT_LINE = { color: '#e8402a', width: 4 };

/** KML 2.2 with one LineString a segment, as pieces of text to be saved in UTF-8. It has no times. */
export function* writeKml({
  name,
  description,
  track,
  media = [],
  waypoints = [],
  line = DEFAULT_LINE,
}: TripDocument): Iterable<string> {
  yield `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">
  <Document>
${textElement('    ', 'name', name)}    <Style id="route">
      <LineStyle><color>${kmlColor(line.color)}</color><width>${line.width}</width></LineStyle>
    </Style>
    <Placemark>
${textElement('      ', 'name', name)}${textElement('      ', 'description', htmlOf(description))}      <styleUrl>#route</styleUrl>
      <MultiGeometry>\n`;
  yield* segmentPieces(
    track,
    '        <LineString><tessellate>1</tessellate><coordinates>\n',
    (index) => tuple(track, index),
    '        </coordinates></LineString>\n',
  );
  yield `      </MultiGeometry>\n    </Placemark>\n${[...waypoints, ...media].map(placemark).join('')}  </Document>\n</kml>\n`;
}

/** Viewers show a description as HTML, so it is escaped for that as well. */
function htmlOf(text: string | null | undefined): string {
  return encodeText(text ?? '').replaceAll('\n', '<br/>');
}

function tuple(track: Track, index: number): string {
  const elevM = valueAt(track.elevM, index);
  const altitude = elevM === null ? '' : `,${formatHundredths(elevM)}`;
  return `${formatDegrees(track.lon[index])},${formatDegrees(track.lat[index])}${altitude}\n`;
}

function placemark({
  name,
  note,
  takenAtMs,
  lat,
  lon,
}: Pick<MediaPin, 'lat' | 'lon' | 'takenAtMs'> & Partial<Pick<Waypoint, 'name' | 'note'>>): string {
  const stamp =
    takenAtMs === undefined ? '' : `      <TimeStamp><when>${formatTime(takenAtMs)}</when></TimeStamp>\n`;
  return `    <Placemark>
${textElement('      ', 'name', name)}${textElement('      ', 'description', htmlOf(note))}${stamp}      <Point><coordinates>${formatDegrees(lon)},${formatDegrees(lat)}</coordinates></Point>
    </Placemark>\n`;
}

/** KML orders a colour as alpha, blue, green, red. */
function kmlColor(hex: string): string {
  const [, red, green, blue] = /^#([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(hex) ?? [];
  return red ? `ff${blue}${green}${red}`.toLowerCase() : kmlColor(DEFAULT_LINE.color);
}
