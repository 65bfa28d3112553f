import { CustomSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import type { ByteSource } from '../formats/packing/bytes.ts';
import type { LatLon } from '../geo/distance.ts';
import { type Capture, UNKNOWN_CAPTURE } from './capture.ts';

/** As iOS, Android and Matroska name it. */
const LOCATION_TAGS = ['com.apple.quicktime.location.ISO6709', '©xyz', 'LOCATION'];
const ISO_6709 = /^([+-]\d{1,2}\.\d+)([+-]\d{1,3}\.\d+)/;
const SHOT_ON_IPHONE_TAG = 'com.apple.quicktime.creationdate';
const LATEST_MS = Date.UTC(9999, 0);

/** Reads the headers alone. Missing or damaged ones tell nothing. */
export async function readVideoCapture(file: ByteSource): Promise<Capture> {
  const input = new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM],
    source: new CustomSource({
      getSize: () => file.sizeBytes,
      read: (start, end) => file.read(start, end - start),
    }),
  });
  const tags = await input.getMetadataTags().catch(() => null);
  input.dispose();
  if (!tags) return UNKNOWN_CAPTURE;
  const { raw = {}, date, creationTime } = tags;
  // An iPhone stamps the file anew when it shares or trims a video, and keeps the time of shooting in a tag.
  const timeMs = ((SHOT_ON_IPHONE_TAG in raw && date) || creationTime)?.getTime() ?? 0;
  return {
    takenAtMs: timeMs > 0 && timeMs < LATEST_MS ? timeMs : null,
    position: LOCATION_TAGS.map((tag) => positionOf(raw[tag])).find(Boolean) ?? null,
  };
}

function positionOf(tag: unknown): LatLon | null {
  const parts = typeof tag === 'string' ? ISO_6709.exec(tag) : null;
  return parts && { lat: Number(parts[1]), lon: Number(parts[2]) };
}
