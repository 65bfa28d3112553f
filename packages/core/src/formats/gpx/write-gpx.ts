import type { Waypoint } from '../../track/marks.ts';
import { valueAt } from '../../track/track.ts';
import type { Track } from '../../track/track.ts';
import type { Sport } from '../sport.ts';
import {
  formatDegrees,
  formatHundredths,
  formatTime,
  segmentPieces,
  textElement,
  XML_DECLARATION,
} from '../trip-document.ts';
import type { TripDocument } from '../trip-document.ts';

/** Garmin's words, which other programs know. */
const TYPES: Record<Sport, string> = {
  cycling: 'cycling',
  running: 'running',
  walking: 'walking',
  swimming: 'swimming',
  other: 'fitness',
};

const ROOT = `<gpx version="1.1" creator="Bike Trip Recorder"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
  xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">\n`;

/** GPX 1.1 with Garmin's extensions for the sensor values, as pieces of text to be saved in UTF-8. */
export function* writeGpx(document: TripDocument): Iterable<string> {
  const { name, description, sport, isIndoor, isRoute, waypoints = [] } = document;
  const track = isRoute ? { ...document.track, timeMs: null } : document.track;
  yield `${XML_DECLARATION}${ROOT}  <metadata>\n${textElement('    ', 'name', name)}  </metadata>\n`;
  yield `${waypoints.map(waypointElement).join('')}  <trk>\n`;
  yield (
    textElement('    ', 'name', name) +
    textElement('    ', 'desc', description) +
    textElement('    ', 'type', `${isIndoor ? 'virtual_' : ''}${TYPES[sport ?? 'cycling']}`)
  );
  yield* segmentPieces(track, '    <trkseg>\n', (index) => trackPoint(track, index), '    </trkseg>\n');
  yield '  </trk>\n</gpx>\n';
}

function trackPoint(track: Track, index: number): string {
  const element = (
    name: string,
    column: Float64Array | null,
    format: (value: number) => string | number,
  ): string => {
    const value = valueAt(column, index);
    return value === null ? '' : `<${name}>${format(value)}</${name}>`;
  };
  const sensors =
    element('gpxtpx:hr', track.heartRateBpm, Math.round) +
    element('gpxtpx:cad', track.cadenceRpm, Math.round) +
    element('gpxtpx:speed', track.speedMps, formatHundredths);
  const extensions =
    wrap('gpxtpx:TrackPointExtension', sensors) + element('gpxpx:PowerInWatts', track.powerW, Math.round);
  const content =
    element('ele', track.elevM, formatHundredths) +
    element('time', track.timeMs, formatTime) +
    wrap('extensions', extensions);
  return `      <trkpt ${place(track.lat[index], track.lon[index])}>${content}</trkpt>\n`;
}

function waypointElement({ lat, lon, elevM, name, note, kind }: Waypoint): string {
  const texts = { ele: elevM === null ? null : formatHundredths(elevM), name, desc: note, sym: kind };
  const content = Object.entries(texts).map(([element, text]) => textElement('    ', element, text));
  return `  <wpt ${place(lat, lon)}>\n${content.join('')}  </wpt>\n`;
}

function place(lat: number, lon: number): string {
  // The schema ends longitudes just short of 180.
  return `lat="${formatDegrees(lat)}" lon="${formatDegrees(lon).replace(/^180/, '-180')}"`;
}

function wrap(name: string, content: string): string {
  return content && `<${name}>${content}</${name}>`;
}
