import { safeFileName } from '@bike/core/formats/file-name';
import type { Trip } from '../trips/trip.ts';

const foldPath = (path: string): string => path.normalize().toLowerCase();

/** Names such as `trips/2026/2026-06-13 Morning ride (2).gpx`, which differ on every file system. */
export function uniquePaths(): (
  folder: string,
  trip: Pick<Trip, 'name' | 'localDate'>,
  extension: string,
) => string {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (folder, { name, localDate }, extension) => {
    const first = `${folder}/${localDate.slice(0, 4)}/${safeFileName(`${localDate} ${name}`, extension, localDate)}`;
    let path = first;
    let number = lastNumbers.get(foldPath(first)) ?? 1;
    while (taken.has(foldPath(path))) path = first.replace(/\.\w+$/, ` (${++number})$&`);
    lastNumbers.set(foldPath(first), number);
    taken.add(foldPath(path));
    return path;
  };
}
