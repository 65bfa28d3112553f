import ExifReader from 'exifreader';
import type { ByteSource } from '../formats/packing/bytes.ts';
import { parseIsoTimeMs } from '../time/iso-time.ts';
import { instantOfWallClockMs } from '../time/local-time.ts';
import { type Capture, UNKNOWN_CAPTURE } from './capture.ts';

/** JPEG keeps its EXIF block at the front. The other formats may keep it anywhere. */
const JPEG_HEAD_BYTES = 256 * 1024;
const OTHER_HEAD_BYTES = 32 * 1024 * 1024;

/** A camera time without a zone is read in `timeZone`. Missing or damaged EXIF tells nothing. */
export async function readPhotoCapture(
  file: ByteSource,
  extension: string,
  timeZone: string,
): Promise<Capture> {
  const headBytes = extension === 'jpg' ? JPEG_HEAD_BYTES : OTHER_HEAD_BYTES;
  const tags = parseTags(await file.read(0, Math.min(file.sizeBytes, headBytes)));
  if (!tags) return UNKNOWN_CAPTURE;
  const { exif, gps } = tags;
  const [time, offset] = exif?.DateTimeOriginal
    ? [exif.DateTimeOriginal, exif.OffsetTimeOriginal]
    : [exif?.DateTimeDigitized, exif?.OffsetTimeDigitized];
  return {
    takenAtMs: instantOf(time?.description ?? '', offset?.description ?? '', timeZone),
    position:
      gps?.Latitude === undefined || gps.Longitude === undefined
        ? null
        : { lat: gps.Latitude, lon: gps.Longitude },
  };
}

function parseTags(bytes: Uint8Array): ExifReader.ExpandedTags | null {
  try {
    return ExifReader.load(bytes, { expanded: true, includeTags: { exif: true, gps: true } });
  } catch {
    return null;
  }
}

/** EXIF writes "2026:06:13 10:15:00", and the offset, if at all, as "+02:00". */
function instantOf(time: string, offset: string, timeZone: string): number | null {
  const parts = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(time);
  if (!parts) return null;
  const hasOffset = /^[+-]\d\d:\d\d$/.test(offset);
  const parsedMs = parseIsoTimeMs(
    `${parts[1]}-${parts[2]}-${parts[3]}T${parts[4]}${hasOffset ? offset : 'Z'}`,
  );
  if (Number.isNaN(parsedMs)) return null;
  return hasOffset ? parsedMs : instantOfWallClockMs(parsedMs, timeZone);
}
