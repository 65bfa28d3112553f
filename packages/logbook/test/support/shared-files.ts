import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const textOf = ({ file }) => readFileSync(fileURLToPath(file.uri), 'utf8');

/** Every coordinate in a file, found without the app's own readers. */
export function coordinatesIn(text) {
  const gpx = [...text.matchAll(/lat="([^"]+)" lon="([^"]+)"/g)].map(([, lat, lon]) => ({
    lat: +lat,
    lon: +lon,
  }));
  return [
    ...gpx,
    ...[...text.matchAll(/(-?\d+\.\d+), ?(-?\d+\.\d+)/g)].map(([, lon, lat]) => ({ lat: +lat, lon: +lon })),
  ];
}

/** The lines and the single points that a viewer would draw. */
export function shapesIn(text) {
  return [...text.matchAll(/<(trkseg|coordinates)>([^]*?)<\/\1>/g)].map(([, , shape]) =>
    coordinatesIn(shape),
  );
}
