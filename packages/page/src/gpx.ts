import { safeFileName } from '@bike/core/formats/file-name';
import { writeGpx } from '@bike/core/formats/gpx/write-gpx';
import { TrackBuilder } from '@bike/core/track/builder';
import type { I18n } from '@bike/messages/i18n';
import type { PageRide } from '@bike/protocol/links';

export function gpxOf({ name, sport, isIndoor, lines }: PageRide): string {
  const track = new TrackBuilder();
  for (const line of lines) {
    track.startSegment();
    for (const [lat, lon, elevM, timeMs] of line) {
      track.addPosition(lat, lon);
      track.set('elevM', elevM);
      track.set('timeMs', timeMs);
    }
  }
  return [...writeGpx({ name, sport, isIndoor, track: track.build() })].join('');
}

export const gpxNameOf = ({ name }: PageRide, i18n: I18n): string =>
  safeFileName(name, 'gpx', i18n.t('Trip'));
