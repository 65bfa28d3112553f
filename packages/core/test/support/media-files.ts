import jpeg from 'jpeg-js';
import piexif from 'piexifjs';

/**
 * A real JPEG of a drawn landscape, with real EXIF. `seed` varies the picture. `time` is the camera's reading,
 * as "2026:06:13 10:15:00", `offset` its zone, as "+02:00", and `position` is `{ lat, lon }`.
 */
export function generateJpeg({ width = 64, height = 48, seed = 0, time, offset, position } = {}) {
  const data = Buffer.alloc(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [across, down] = [x / width, y / height];
      const sky = [90 + 130 * down + ((seed * 37) % 60), 150 + 90 * down, 240 - ((seed * 53) % 110)];
      const isHill = down > 0.55 + 0.14 * Math.sin(across * 5 + seed);
      const isSun =
        Math.hypot((across - ((0.7 + seed * 0.29) % 1)) * width, (down - 0.22) * height) < height / 11;
      const colour = isHill ? [40 + ((seed * 29) % 90), 190 - 110 * down, 60] : isSun ? [255, 240, 180] : sky;
      data.set([...colour.map((value) => Math.min(255, value)), 255], (y * width + x) * 4);
    }
  }
  return withExif(jpeg.encode({ data, width, height }, 80).data, { time, offset, position });
}

export function withExif(picture, { time, offset, position }) {
  const OFFSET_TIME_ORIGINAL = 0x9011;
  piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] ??= { name: 'OffsetTimeOriginal', type: 'Ascii' };
  const { GPSIFD, ExifIFD, GPSHelper } = piexif;
  const exif = piexif.dump({
    Exif: {
      ...(time && { [ExifIFD.DateTimeOriginal]: time }),
      ...(offset && { [OFFSET_TIME_ORIGINAL]: offset }),
    },
    GPS: position
      ? {
          [GPSIFD.GPSLatitudeRef]: position.lat < 0 ? 'S' : 'N',
          [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(position.lat)),
          [GPSIFD.GPSLongitudeRef]: position.lon < 0 ? 'W' : 'E',
          [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(position.lon)),
        }
      : {},
  });
  return Buffer.from(piexif.insert(exif, Buffer.from(picture).toString('latin1')), 'latin1');
}

/** What a camera set to UTC plus `offsetHours` writes at an instant. */
export function cameraTime(instantMs, offsetHours = 0) {
  return new Date(instantMs + offsetHours * 3_600_000)
    .toISOString()
    .slice(0, 19)
    .replaceAll('-', ':')
    .replace('T', ' ');
}

/**
 * The headers of an MP4, after the frames. It does not play. `iso6709` is the location as Android writes it,
 * and `appleTags` are written as by iOS, without their `com.apple.quicktime.`.
 */
export function generateMp4({ createdMs, iso6709, appleTags = {}, frameBytes = 5000 } = {}) {
  const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const box = (type, ...parts) => {
    const content = Buffer.concat([type, ...parts].map((part) => Buffer.from(part, 'latin1')));
    return Buffer.concat([uint32(content.length + 4), content]);
  };
  const header = Buffer.alloc(100);
  if (createdMs) header.writeUInt32BE(Math.floor((createdMs - Date.UTC(1904, 0, 1)) / 1000), 4);
  header.writeUInt32BE(1000, 12);
  const userData = iso6709 ? [box('udta', box('©xyz', [0, iso6709.length, 0x15, 0xc7], iso6709))] : [];
  const tags = Object.entries(appleTags);
  const metadata = box(
    'meta',
    box('hdlr', Buffer.alloc(8), 'mdta', Buffer.alloc(14)),
    box(
      'keys',
      uint32(0),
      uint32(tags.length),
      ...tags.map(([key]) => box('mdta', `com.apple.quicktime.${key}`)),
    ),
    box(
      'ilst',
      ...tags.map(([, text], index) => box(uint32(index + 1), box('data', uint32(1), uint32(0), text))),
    ),
  );
  return Buffer.concat([
    box('ftyp', 'mp42\0\0\0\0isommp42'),
    box('mdat', Buffer.alloc(frameBytes, 7)),
    box('moov', box('mvhd', header), ...userData, ...(tags.length > 0 ? [metadata] : [])),
  ]);
}
